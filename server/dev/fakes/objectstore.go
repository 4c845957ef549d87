package fakes

import (
	"fmt"
	"net/http/httptest"
	"os"
	"sync"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/spf13/afero"

	"splitline/server/internal/objectstore"
)

// S3Server is gofakes3 on a loopback port.
type S3Server struct {
	*httptest.Server
	Config objectstore.Config
}

// getMemoryStore returns the store that all servers of a test process share. Keys start with the
// club id, so tests stay independent.
var getMemoryStore = sync.OnceValue(func() *objectstore.Store {
	server, err := startS3Server(s3mem.New())
	if err != nil {
		panic(err) // An empty in-memory backend cannot refuse a bucket.
	}
	return objectstore.New(server.Config)
})

// StartS3Server starts an S3Server that keeps its objects in directory, an absolute path.
func StartS3Server(directory string) (S3Server, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return S3Server{}, err
	}
	backend, err := s3afero.MultiBucket(afero.NewBasePathFs(afero.NewOsFs(), directory))
	if err != nil {
		return S3Server{}, fmt.Errorf("open object directory %s: %w", directory, err)
	}
	return startS3Server(backend)
}

// startS3Server creates the bucket first, because gofakes3.WithAutoBucket fails concurrent first requests.
func startS3Server(backend gofakes3.Backend) (S3Server, error) {
	const bucket = "splitline"
	if err := backend.CreateBucket(bucket); err != nil && !gofakes3.IsAlreadyExists(err) {
		return S3Server{}, fmt.Errorf("create bucket %s: %w", bucket, err)
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	return S3Server{Server: server, Config: objectstore.Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: bucket, AccessKeyID: "development", SecretAccessKey: "development",
	}}, nil
}
