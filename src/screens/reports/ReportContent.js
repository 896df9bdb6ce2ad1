import { StyleSheet } from 'react-native';
import { describeReport } from '@linteau/core/documents/reportMail.js';
import { REPORT_FIGURES } from '@linteau/core/sellerReports.js';
import { Grid, Press, Stack, Text } from '../../components/index.js';
import { color, radius, type } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radius.field, backgroundColor: color.page },
  figure: { lineHeight: type.figure.lineHeight },
});

export function usePeriodText() {
  const { date } = useWords();
  return ({ periodStart, periodEnd }) =>
    periodStart === periodEnd ? date(periodEnd) : `${date(periodStart, 'short')} – ${date(periodEnd)}`;
}

const TABS = { views: 'publishing', enquiries: 'enquiries', viewings: 'appointments', buyersAlerted: 'matches' };

/** With `onOpen`, a figure calls it with the property's tab that lists it. */
export default function ReportContent({ report, onOpen }) {
  const Tile = onOpen ? Press : Stack;
  const { figures, sections } = describeReport(report, useWords().language);
  return (
    <>
      <Grid>
        {figures.map(({ name, value, known }, rank) => (
          <Tile key={name} {...(onOpen && { onPress: () => onOpen(TABS[REPORT_FIGURES[rank]]) })}>
            <Stack gap="none" pad="md" style={styles.tile}>
              <Text as="label" ink="text">
                {name}
              </Text>
              <Text as={known ? 'figure' : 'detail'} ink={known ? 'brand' : 'muted'} style={styles.figure}>
                {value}
              </Text>
            </Stack>
          </Tile>
        ))}
      </Grid>
      {sections.map(({ title, lines }) => (
        <Stack key={title} gap="xs">
          <Text as="eyebrow">{title}</Text>
          {lines.map((line, index) => (
            <Text key={index}>{line}</Text>
          ))}
        </Stack>
      ))}
    </>
  );
}
