package media

import (
	"bufio"
	"context"
	"errors"
	"io"
	"os"
	"path/filepath"
	"slices"
	"time"

	"github.com/gabriel-vasile/mimetype"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/ffmpeg"
	"splitline/server/internal/model"
)

const (
	maxPhotoBytes    = 25 << 20
	maxVideoBytes    = 1 << 30
	maxVideoDuration = 10 * time.Minute
	// A camera that stops at maxVideoDuration overshoots by a few frames.
	durationTolerance = time.Second
	sniffedByteCount  = 3072
)

var videoMIMETypes = []string{"video/mp4", "video/quicktime", "video/x-m4v", "video/3gpp"}

var (
	errUnsupportedType = apperror.New(apperror.UnsupportedType, "unsupported_media_type", "the file is not a JPEG, PNG, WebP, GIF, BMP, MP4 or QuickTime file")
	errCorrupt         = apperror.New(apperror.Invalid, "media_corrupt", "the file is incomplete, damaged or in an unsupported codec")
	errPhotoTooLarge   = apperror.New(apperror.TooLarge, "photo_too_large", "the photo exceeds %d bytes", maxPhotoBytes)
	errVideoTooLarge   = apperror.New(apperror.TooLarge, "video_too_large", "the video exceeds %d bytes", maxVideoBytes)
)

// receiveFile validates content, writes the objects to store for it to outputDirectory, and
// returns a row that describes them. The type comes from the bytes, never from a name or a header.
func receiveFile(ctx context.Context, content io.Reader, outputDirectory string) (file model.MediaFile, err error) {
	buffered := bufio.NewReaderSize(content, sniffedByteCount)
	header, err := buffered.Peek(sniffedByteCount)
	if err == nil || errors.Is(err, io.EOF) {
		switch mimeType := mimetype.Detect(header).String(); {
		case ffmpeg.IsPhotoType(mimeType):
			file, err = receivePhoto(ctx, buffered, outputDirectory)
		case slices.Contains(videoMIMETypes, mimeType):
			file, err = receiveVideo(ctx, buffered, outputDirectory)
		default:
			err = errUnsupportedType
		}
	}
	if errors.Is(err, ffmpeg.ErrInvalidInput) || errors.Is(err, io.ErrUnexpectedEOF) {
		err = errCorrupt
	}
	return file, err
}

// receivePhoto converts the photo at once, so its original never reaches the object store.
func receivePhoto(ctx context.Context, content io.Reader, outputDirectory string) (model.MediaFile, error) {
	originalPath := filepath.Join(outputDirectory, originalName)
	if err := writeLimitedFile(originalPath, content, maxPhotoBytes, errPhotoTooLarge); err != nil {
		return model.MediaFile{}, err
	}
	file, err := WritePhotoVariants(ctx, originalPath, outputDirectory)
	if err != nil {
		return model.MediaFile{}, err
	}
	return file, os.Remove(originalPath)
}

func receiveVideo(ctx context.Context, content io.Reader, outputDirectory string) (model.MediaFile, error) {
	originalPath := filepath.Join(outputDirectory, originalName)
	if err := writeLimitedFile(originalPath, content, maxVideoBytes, errVideoTooLarge); err != nil {
		return model.MediaFile{}, err
	}
	info, err := ffmpeg.ProbeVideo(ctx, originalPath)
	switch {
	case err != nil:
		return model.MediaFile{}, err
	case info.Duration > maxVideoDuration+durationTolerance:
		return model.MediaFile{}, apperror.New(apperror.Invalid, "video_too_long", "the video lasts %s, the limit is %s", info.Duration, maxVideoDuration)
	case info.Width*info.Height > ffmpeg.MaxVideoPixelCount:
		return model.MediaFile{}, apperror.New(apperror.Invalid, "video_resolution_too_high", "the video is %dx%d, the limit is 4096x2160", info.Width, info.Height)
	}
	info.Width, info.Height = ffmpeg.GetRenditionSize(info)
	return describeVideo(info, api.MediaStateProcessing), nil
}

func writeLimitedFile(path string, content io.Reader, maxBytes int64, tooLargeErr error) error {
	byteCount, err := writeFile(path, io.LimitReader(content, maxBytes+1))
	if byteCount > maxBytes {
		return tooLargeErr
	}
	return err
}
