package httpapi

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"github.com/labstack/echo/v4"
)

// newCompressionMiddleware returns a middleware that gzips responses of 1 KB or more. Echo's own
// holds a compressor of 1 MB for every open request, whatever the size of its response.
func newCompressionMiddleware() (echo.MiddlewareFunc, error) {
	wrapHandler, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("create gzip wrapper: %w", err)
	}
	addCompression := echo.WrapMiddleware(func(next http.Handler) http.Handler { return wrapHandler(next) })
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		compressingHandler := addCompression(next)
		return func(c echo.Context) error {
			if isStreamingRoute(c) {
				return next(c)
			}
			return compressingHandler(c)
		}
	}, nil
}

func isStreamingRoute(c echo.Context) bool {
	return strings.HasPrefix(c.Path(), "/media/") || strings.HasPrefix(c.Path(), "/socket.io/")
}
