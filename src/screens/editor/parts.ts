export const VIEWS = ['Chart', 'Voicing', 'Transition'] as const;
export type EditorView = (typeof VIEWS)[number];

export type EditorDialog =
  | 'menu'
  | 'sections'
  | 'setup'
  | 'revoice'
  | 'style'
  | 'simplify'
  | 'share'
  | 'practice'
  | 'changes'
  | 'step'
  | 'instead'
  | 'top'
  | 'move'
  | 'grid'
  | 'fingers';
