import { useState } from 'react';
import { MIN_AREA_POINTS } from '@linteau/core/criteria.js';
import { Button, frameAround, MapView, Row, SearchBox, Sheet, Stack } from '../../components/index.js';
import { PlaceSuggestions } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useStockPoints } from '../../queries/properties.js';

const TOWN_KM = 2;

/** Closes with the corners that were tapped. `shapes` are those that the search already has. */
export default function AreaSheet({ points, shapes, onClose }) {
  const { t } = useWords();
  const stock = useStockPoints({ enabled: points.length === 0 });
  const [corners, setCorners] = useState([]);
  const [typed, setTyped] = useState();
  const [town, setTown] = useState(null);

  function goTo(place) {
    setTown(place);
    setTyped(undefined);
  }

  return (
    <Sheet
      tall
      title={t('searches.draw')}
      subtitle={t('searches.drawHint')}
      dirty={corners.length > 1}
      onClose={onClose}
      footer={
        <Row>
          <Button
            kind="outline"
            icon="arrow-undo-outline"
            title={t('searches.undo')}
            disabled={corners.length === 0}
            onPress={() => setCorners(corners.slice(0, -1))}
          />
          <Button
            grow
            title={t('searches.keepArea')}
            disabled={corners.length < MIN_AREA_POINTS}
            onPress={() => onClose(corners)}
          />
        </Row>
      }
    >
      <SearchBox placeholder={t('searches.goToTown')} onSearch={setTyped} />
      <Stack pad="sm">
        <PlaceSuggestions keepTyped typed={typed} onPick={goTo} />
      </Stack>
      <MapView
        frame={town ? frameAround([town], TOWN_KM) : frameAround(points.length > 0 ? points : stock, 1)}
        {...shapes}
        sketch={corners}
        onPress={(corner) => setCorners((others) => [...others, corner])}
      />
    </Sheet>
  );
}
