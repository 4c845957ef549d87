package httpapi

import (
	"errors"
	"log/slog"
	"net/http"

	"github.com/labstack/echo/v4"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
)

var statusByErrorKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusUnprocessableEntity,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.Conflict:        http.StatusConflict,
	apperror.Gone:            http.StatusGone,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.UnsupportedType: http.StatusUnsupportedMediaType,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

func writeError(err error, c echo.Context) {
	ctx := c.Request().Context()
	status, body := describeError(err)
	if status >= http.StatusInternalServerError && ctx.Err() == nil {
		slog.ErrorContext(ctx, "request failed", "route", c.Path(), "error", err)
	}
	if c.Response().Committed {
		return
	}
	if err := c.JSON(status, body); err != nil {
		slog.WarnContext(ctx, "error response was not delivered", "route", c.Path(), "status", status)
	}
}

func describeError(err error) (int, api.ErrorBody) {
	if tooLargeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		err = apperror.New(apperror.TooLarge, "body_too_large", "the request body exceeds %d bytes", tooLargeErr.Limit)
	}
	if errors.Is(err, http.ErrNotMultipart) || errors.Is(err, http.ErrMissingBoundary) {
		err = apperror.New(apperror.Invalid, "invalid_request", "the request body is not multipart/form-data")
	}
	if database.IsUnstorableText(err) {
		err = apperror.New(apperror.Invalid, "invalid_text", "a text value contains a NUL character or invalid UTF-8")
	}
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return statusByErrorKind[appErr.Kind], api.ErrorBody{Code: appErr.Code, Message: appErr.Message, Fields: appErr.Fields}
	}
	httpErr, ok := errors.AsType[*echo.HTTPError](err)
	switch {
	case !ok || httpErr.Code >= http.StatusInternalServerError:
		return http.StatusInternalServerError, api.ErrorBody{Code: "internal_error", Message: "the server failed to process the request"}
	case httpErr.Code == http.StatusNotFound || httpErr.Code == http.StatusMethodNotAllowed:
		return httpErr.Code, api.ErrorBody{Code: "unknown_route", Message: "no operation has this method and path"}
	default:
		return http.StatusUnprocessableEntity, api.ErrorBody{Code: "invalid_request", Message: "an id, a date or the body has an invalid format"}
	}
}
