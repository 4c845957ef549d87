package httpapi

import (
	"errors"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v4"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/auth"
)

const (
	defaultMaxBodyBytes = 4 << 20

	// maxBodyBytesExtension replaces defaultMaxBodyBytes for one operation in openapi.yaml.
	maxBodyBytesExtension = "x-max-body-bytes"
	// handlerValidatesExtension marks an operation whose handler streams or validates the body.
	handlerValidatesExtension = "x-handler-validates-body"
)

var fieldCodeBySchemaKeyword = map[string]string{
	"required":  "required",
	"minLength": "too_short",
	"maxLength": "too_long",
	"minItems":  "too_few",
	"maxItems":  "too_many",
	"minimum":   "out_of_range",
	"maximum":   "out_of_range",
}

// operationIndex maps "METHOD /echo/:pattern" to its operation. Its middleware enforces what
// openapi.yaml declares, and skips routes that are not in it.
type operationIndex map[string]*routers.Route

var loadOperations = sync.OnceValues(func() (operationIndex, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	toEchoPattern := strings.NewReplacer("{", ":", "}", "")
	index := operationIndex{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			index[method+" "+toEchoPattern.Replace(path)] = route
		}
	}
	return index, nil
})

// wrapHandler returns a handler that calls check for a declared operation, and then next.
func (index operationIndex) wrapHandler(next echo.HandlerFunc, check func(c echo.Context, route *routers.Route) error) echo.HandlerFunc {
	return func(c echo.Context) error {
		if route, ok := index[c.Request().Method+" "+c.Path()]; ok {
			if err := check(c, route); err != nil {
				return err
			}
		}
		return next(c)
	}
}

func (index operationIndex) authenticateRequests(authService auth.Service) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return index.wrapHandler(next, func(c echo.Context, route *routers.Route) error {
			if security := route.Operation.Security; security != nil && len(*security) == 0 {
				return nil
			}
			request := c.Request()
			token := strings.TrimPrefix(request.Header.Get(echo.HeaderAuthorization), "Bearer ")
			viewer, err := authService.Authenticate(request.Context(), token)
			if err != nil {
				return err
			}
			c.SetRequest(request.WithContext(access.ContextWithViewer(request.Context(), viewer)))
			return nil
		})
	}
}

func (index operationIndex) limitBodies(next echo.HandlerFunc) echo.HandlerFunc {
	return index.wrapHandler(next, func(c echo.Context, route *routers.Route) error {
		maxBytes := int64(defaultMaxBodyBytes)
		if declaredMaxBytes, ok := route.Operation.Extensions[maxBodyBytesExtension].(float64); ok {
			maxBytes = int64(declaredMaxBytes)
		}
		if c.Request().ContentLength > maxBytes {
			return &http.MaxBytesError{Limit: maxBytes}
		}
		c.Request().Body = http.MaxBytesReader(c.Response(), c.Request().Body, maxBytes)
		return nil
	})
}

func (index operationIndex) validateRequests(next echo.HandlerFunc) echo.HandlerFunc {
	return index.wrapHandler(next, func(c echo.Context, route *routers.Route) error {
		pathParams := map[string]string{}
		for _, name := range c.ParamNames() {
			pathParams[name] = c.Param(name)
		}
		err := openapi3filter.ValidateRequest(c.Request().Context(), &openapi3filter.RequestValidationInput{
			Request:    c.Request(),
			PathParams: pathParams,
			Route:      removeSecurity(route),
			Options: &openapi3filter.Options{
				ExcludeRequestBody:  route.Operation.Extensions[handlerValidatesExtension] == true,
				SkipSettingDefaults: true,
			},
		})
		if err != nil {
			return convertValidationError(err)
		}
		return nil
	})
}

// removeSecurity returns route without its security requirement. For a secured route the
// validator would read the whole body into memory, even with ExcludeRequestBody.
func removeSecurity(route *routers.Route) *routers.Route {
	operation := *route.Operation
	operation.Security = &openapi3.SecurityRequirements{}
	unsecuredRoute := *route
	unsecuredRoute.Operation = &operation
	return &unsecuredRoute
}

// convertValidationError omits the text of err, which quotes the submitted values.
func convertValidationError(err error) error {
	if tooLargeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLargeErr
	}
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestErr.Parameter != nil {
		name := requestErr.Parameter.Name
		return apperror.NewField(name, "invalid_value", "parameter %s is missing or invalid", name)
	}
	schemaErr, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.New(apperror.Invalid, "invalid_request", "the request body is missing or is not JSON")
	}
	code, ok := fieldCodeBySchemaKeyword[schemaErr.SchemaField]
	if !ok {
		code = "invalid_value"
	}
	field := strings.Join(schemaErr.JSONPointer(), ".")
	return apperror.NewField(field, code, "field %q: %s", field, schemaErr.Reason)
}
