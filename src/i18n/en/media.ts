export const media = {
  processing: 'Preparing video…',
  unplayable: 'This video can’t be played',
  videoLoadFailed: 'The video didn’t load',
  upload: {
    waiting: 'Waiting for connection',
    queued: 'Waiting for an earlier upload',
    progress: 'Uploading {{percent}}%',
    failed: 'A post or clip couldn’t be uploaded. It’s still on this phone.',
    refused: 'Upload failed',
    finishing: 'Sending…',
  },
  recovered: {
    clip: 'The app restarted. Your recording is safe in the Film Room.',
    post: 'The app restarted. Your unfinished post is waiting in the Timeline.',
  },
  permission: {
    sheetTitle: 'Permission needed',
    openSettings: 'Open settings',
    camera: {
      title: 'Camera access is off',
      message:
        'Splitline needs the camera to take photos and record video for your club. Allow it in your phone’s settings.',
    },
    library: {
      title: 'Photo access is off',
      message:
        'Splitline needs your photo library to add the photos and videos you choose. Allow it in your phone’s settings.',
    },
  },
  errors: {
    unsupported_media_type:
      'That file type isn’t supported. Use a JPEG or PNG photo, or an MP4 or MOV video.',
    media_corrupt: 'That photo or video is damaged and can’t be read. Choose another one.',
    media_processing: 'The video is still being prepared. Try again in a moment.',
    photo_too_large: 'That photo is over 25 MB. Choose a smaller one.',
    video_too_large: 'That video is over 1 GB. Trim it and try again.',
    video_too_long: 'That video is over 10 minutes long. Trim it and try again.',
    video_resolution_too_high: 'That video is larger than 4K. Record it at 4K or lower.',
    too_many_files: 'That’s too many files, so only the first ones were added.',
    staged_file_missing: 'The photo or video is no longer on this phone. Add it again.',
    post_interrupted:
      'The app closed before you posted this. Edit it, or retry to post it as it is.',
    picker_failed: 'We couldn’t open that photo or video. Try another one.',
  },
};
