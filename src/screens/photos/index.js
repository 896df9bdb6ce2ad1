import GalleryScreen from './GalleryScreen.js';
import PhotosScreen from './PhotosScreen.js';

export default { screens: { Photos: PhotosScreen, Gallery: GalleryScreen } };
