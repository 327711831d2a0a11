import {buildPreview} from '../../dev/preview/buildPreview';
import {PREVIEW_DIRECTORY} from './previewServer';

export default function buildTestPreview(): Promise<void> {
  return buildPreview(PREVIEW_DIRECTORY);
}
