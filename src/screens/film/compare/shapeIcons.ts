import type { AnnotationShape } from '@/api/schema';
import type { IconName } from '@/theme/icons';

export const SHAPE_ICONS: Record<AnnotationShape, IconName> = {
  line: 'lineTool',
  arrow: 'arrowTool',
  circle: 'circle',
  text: 'textTool',
};
