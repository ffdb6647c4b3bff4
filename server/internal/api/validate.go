package api

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"dapple.app/server"
)

const (
	// The longest polyline fits even if JSON escapes every character.
	maxBodyBytes = 256 << 10
	// The solar model is accurate in these years.
	minYear, maxYear = 1970, 2099
)

// operationTable maps a route key, such as "GET /shares/:id", to its OpenAPI operation.
type operationTable map[string]*routers.Route

func getRouteKey(c *gin.Context) string { return c.Request.Method + " " + c.FullPath() }

var loadOperations = sync.OnceValues(func() (operationTable, error) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	toGinSyntax := strings.NewReplacer("{", ":", "}", "")
	operations := operationTable{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			operations[method+" "+toGinSyntax.Replace(path)] = &routers.Route{
				Spec: document, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return operations, nil
})

var validationOptions = &openapi3filter.Options{
	AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
	// Handlers receive the validated value. A second decode would match keys case-insensitively and bypass the schema.
	KeepValidatedValue: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(checkDateTime)),
	},
}

func checkDateTime(text string) error {
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
		return fmt.Errorf("expected an RFC 3339 time in the years %d to %d", minYear, maxYear)
	}
	// Go parses a UTC offset of 24 hours but cannot format it.
	_, err = parsed.MarshalText()
	return err
}

// validateRequest rejects a request that does not match its OpenAPI operation.
func (operations operationTable) validateRequest(c *gin.Context) {
	if c.Request.ContentLength > maxBodyBytes {
		writeError(c, newBodyTooLargeProblem())
		return
	}
	if c.Request.Body != http.NoBody {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	}
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParams, Route: operations[getRouteKey(c)], Options: validationOptions,
	})
	if err != nil {
		writeError(c, describeValidationError(err))
	}
}

func newBodyTooLargeProblem() *problemError {
	return newProblem(ProblemCodeBodyTooLarge, fmt.Sprintf("the request body exceeds %d bytes", maxBodyBytes))
}

// describeValidationError names the field and the rule. It leaves out the value, which may be large.
func describeValidationError(err error) *problemError {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newBodyTooLargeProblem()
	}
	field, reason := "", "expected a JSON document with Content-Type application/json"
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestErr.Parameter != nil {
		field, reason = requestErr.Parameter.Name, "value has the wrong type"
	}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field, reason = field+strings.Join(schemaErr.JSONPointer(), "."), schemaErr.Reason
	}
	if field == "" {
		return newProblem(ProblemCodeInvalidRequest, "request body: "+reason)
	}
	return newInvalidFieldProblem(field, reason)
}

func newInvalidFieldProblem(field, reason string) *problemError {
	return newProblem(ProblemCodeInvalidRequest, field+": "+reason).withField(field)
}
