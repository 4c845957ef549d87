//go:build system

package systemtest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/filmtest"
	"splitline/server/dev/mediatest"
)

// uploadClips uploads two videos that are tagged with the athlete.
func (c *testClub) uploadClips() (clipA, clipB api.Clip) {
	path := mediatest.GenerateVideo(c.t, "-f", "lavfi", "-i", "testsrc2=s=320x180:r=30:d=0.5", "-preset", "ultrafast")
	uploadClip := func() api.Clip {
		return filmtest.AddUploadedClip(c.Club, mediatest.UploadFile(c.t, c.Coach, path), &c.Athlete.ID)
	}
	return uploadClip(), uploadClip()
}

// waitForRenderAttempt returns while the worker is in the handler of a render.
func (c *testClub) waitForRenderAttempt() {
	waitUntil(c.t, "a render attempt is running", func() (isRunning bool) {
		c.Read(func(tx *gorm.DB) error {
			return tx.Raw("SELECT EXISTS (SELECT FROM render_jobs WHERE state = 'running' AND attempt_number > 0)").Scan(&isRunning).Error
		})
		return isRunning
	})
}

// waitForComposite returns the output of the render job with jobID, which must succeed.
func (c *testClub) waitForComposite(jobID uuid.UUID) api.Clip {
	var job api.RenderJob
	waitUntil(c.t, "render job "+jobID.String()+" is done", func() bool {
		job = apitest.Decode[api.RenderJob](c.Coach.Get("/render-jobs/" + jobID.String()))
		require.NotEqual(c.t, api.RenderStateFailed, job.State)
		return job.State == api.RenderStateDone
	})
	return apitest.Decode[api.Clip](c.Coach.Get("/clips/" + job.OutputClipID.String()))
}

// requirePlayable reads the MP4 signature of clip with a range request, as a video player does.
func (c *testClub) requirePlayable(viewer apitest.Member, clip api.Clip) {
	request := viewer.NewRequest(http.MethodGet, "/media/"+clip.Media.StorageKey.String(), nil)
	request.Header.Set("Range", "bytes=4-7")
	require.Equal(c.t, "ftyp", string(viewer.Do(request).Body))
}
