import { observable } from 'mobx';
import { defaultBrush } from '../../../../domain/masking/brush';
import { MaskEditor } from '../../../../state/masking/mask-editor';
import { SubjectDetection } from '../../../../state/masking/subject-detection';
import { perEditor } from '../../tool';

export const selectionOf = perEditor((editor) => ({
  masks: new MaskEditor(editor),
  detection: new SubjectDetection(editor),
  brush: observable({ ...defaultBrush }),
}));
