export {buildPreview as default} from '../../scripts/screenshots/previewBrowser';
