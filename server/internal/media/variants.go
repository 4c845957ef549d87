package media

import (
	"context"
	"path/filepath"

	"splitline/server/api"
	"splitline/server/internal/ffmpeg"
	"splitline/server/internal/model"
)

const (
	maxFullPhotoSide = 2560
	maxPreviewSide   = 1080
)

// WritePhotoVariants writes the variants of the photo at inputPath to outputDirectory, and
// returns a row that describes them.
func WritePhotoVariants(ctx context.Context, inputPath, outputDirectory string) (model.MediaFile, error) {
	fullPath := GetVariantPath(outputDirectory, api.MediaVariantFull)
	if err := ffmpeg.WritePhoto(ctx, inputPath, fullPath, maxFullPhotoSide); err != nil {
		return model.MediaFile{}, err
	}
	if err := ffmpeg.WritePhoto(ctx, fullPath, GetVariantPath(outputDirectory, api.MediaVariantPreview), maxPreviewSide); err != nil {
		return model.MediaFile{}, err
	}
	width, height, err := ffmpeg.ProbePhotoSize(ctx, fullPath)
	return model.MediaFile{Kind: api.MediaKindPhoto, State: api.MediaStateReady, Width: width, Height: height}, err
}

// WriteVideoImages adds the poster and the strip to a directory that holds the full variant of a
// video, and returns a row that describes that variant.
func WriteVideoImages(ctx context.Context, directory string) (model.MediaFile, error) {
	fullPath := GetVariantPath(directory, api.MediaVariantFull)
	info, err := ffmpeg.ProbeVideo(ctx, fullPath)
	if err != nil {
		return model.MediaFile{}, err
	}
	if err := ffmpeg.WritePoster(ctx, fullPath, GetVariantPath(directory, api.MediaVariantPreview), maxPreviewSide); err != nil {
		return model.MediaFile{}, err
	}
	err = ffmpeg.WriteStrip(ctx, fullPath, GetVariantPath(directory, api.MediaVariantStrip), info)
	return describeVideo(info, api.MediaStateReady), err
}

// GetVariantPath returns the path of variant in a directory that Service.PutObjects will store.
func GetVariantPath(directory string, variant api.MediaVariant) string {
	return filepath.Join(directory, string(variant))
}

func describeVideo(info ffmpeg.VideoInfo, state api.MediaState) model.MediaFile {
	return model.MediaFile{
		Kind: api.MediaKindVideo, State: state, Width: info.Width, Height: info.Height,
		DurationMs: int(info.Duration.Milliseconds()), FrameRate: info.FrameRate, FrameCount: info.FrameCount,
	}
}
