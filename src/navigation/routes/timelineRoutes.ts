import { MediaViewerScreen } from '@/screens/timeline/MediaViewerScreen';
import { PostComposeScreen } from '@/screens/timeline/PostComposeScreen';
import { PostDetailScreen } from '@/screens/timeline/PostDetailScreen';
import { ReportedRepliesScreen } from '@/screens/timeline/ReportedRepliesScreen';
import { TimelineScreen } from '@/screens/timeline/TimelineScreen';

import type { AreaRoutes } from '../types';

export const timelineRoutes: AreaRoutes = {
  tabs: { Timeline: TimelineScreen },
  stack: {
    ClubTimeline: TimelineScreen,
    PostCompose: PostComposeScreen,
    PostDetail: PostDetailScreen,
    MediaViewer: MediaViewerScreen,
    ReportedReplies: ReportedRepliesScreen,
  },
};
