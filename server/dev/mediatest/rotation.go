package mediatest

import (
	"bytes"
	"encoding/binary"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// SetClockwiseRotation writes the display matrix of a portrait phone clip into the track header.
// The ffmpeg option for it differs between versions.
func SetClockwiseRotation(video []byte) {
	const matrixOffset = 44
	matrix := video[bytes.LastIndex(video, []byte("tkhd"))+matrixOffset:]
	for index, value := range []int32{0, 1 << 16, 0, -1 << 16, 0} {
		binary.BigEndian.PutUint32(matrix[4*index:], uint32(value))
	}
}

// RotateClockwise applies SetClockwiseRotation to the file at path, and returns path.
func RotateClockwise(t testing.TB, path string) string {
	t.Helper()
	video, err := os.ReadFile(path)
	require.NoError(t, err)
	SetClockwiseRotation(video)
	require.NoError(t, os.WriteFile(path, video, 0o600))
	return path
}
