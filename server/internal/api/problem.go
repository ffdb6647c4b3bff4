package api

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"dapple.app/server/internal/auth"
	"dapple.app/server/internal/postgres"
	"dapple.app/server/internal/ratelimit"
	"dapple.app/server/internal/share"
)

const problemContentType = "application/problem+json"

// statusClientClosedRequest is nginx's status for a request that the client abandoned. It appears only in logs and metrics.
const statusClientClosedRequest = 499

var statusByProblemCode = map[ProblemCode]int{
	ProblemCodeInvalidRequest:        http.StatusBadRequest,
	ProblemCodeTokenInvalid:          http.StatusBadRequest,
	ProblemCodeCodeInvalid:           http.StatusBadRequest,
	ProblemCodePasskeyInvalid:        http.StatusBadRequest,
	ProblemCodeUnauthorized:          http.StatusUnauthorized,
	ProblemCodeForbidden:             http.StatusForbidden,
	ProblemCodeNotFound:              http.StatusNotFound,
	ProblemCodeMethodNotAllowed:      http.StatusMethodNotAllowed,
	ProblemCodeShareEnded:            http.StatusGone,
	ProblemCodeBodyTooLarge:          http.StatusRequestEntityTooLarge,
	ProblemCodeOutsideCoverage:       http.StatusUnprocessableEntity,
	ProblemCodeDistanceTooLong:       http.StatusUnprocessableEntity,
	ProblemCodeEndpointsTooClose:     http.StatusUnprocessableEntity,
	ProblemCodeNoRoute:               http.StatusUnprocessableEntity,
	ProblemCodeNoStepFreeRoute:       http.StatusUnprocessableEntity,
	ProblemCodeLoopLengthUnavailable: http.StatusUnprocessableEntity,
	ProblemCodeRouteNotMatched:       http.StatusUnprocessableEntity,
	ProblemCodeRateLimited:           http.StatusTooManyRequests,
	ProblemCodeInternalError:         http.StatusInternalServerError,
	ProblemCodeOverloaded:            http.StatusServiceUnavailable,
	ProblemCodeUnavailable:           http.StatusServiceUnavailable,
	ProblemCodeMailUnavailable:       http.StatusServiceUnavailable,
}

// problemError is an error that the client receives as an RFC 9457 problem document.
type problemError struct {
	Problem
	retryAfter time.Duration
	cause      error // Logged if the status is 5xx, and never sent.
}

func (e *problemError) Error() string { return fmt.Sprintf("%s: %s", e.Code, e.Detail) }

// newProblem returns the problem for code, with the HTTP status that belongs to it.
func newProblem(code ProblemCode, detail string) *problemError {
	status := statusByProblemCode[code]
	return &problemError{Problem: Problem{Title: http.StatusText(status), Status: status, Code: code, Detail: detail}}
}

// withField names the request field at fault, unless field is empty.
func (e *problemError) withField(field string) *problemError {
	if field != "" {
		e.Field = &field
	}
	return e
}

func (e *problemError) withRetryAfter(delay time.Duration) *problemError {
	e.retryAfter = delay
	return e
}

func (e *problemError) withCause(cause error) *problemError {
	e.cause = cause
	return e
}

// sentinelProblems maps the errors of the auth and share packages to problem codes.
var sentinelProblems = []struct {
	err   error
	code  ProblemCode
	field string
}{
	{auth.ErrSessionInvalid, ProblemCodeUnauthorized, ""},
	{auth.ErrEmailInvalid, ProblemCodeInvalidRequest, "email"},
	{auth.ErrTokenInvalid, ProblemCodeTokenInvalid, "token"},
	{auth.ErrCodeInvalid, ProblemCodeCodeInvalid, "code"},
	{auth.ErrPasskeyInvalid, ProblemCodePasskeyInvalid, ""},
	{auth.ErrMailUnavailable, ProblemCodeMailUnavailable, ""},
	{share.ErrOwnerDeleted, ProblemCodeUnauthorized, ""},
	{share.ErrNotFound, ProblemCodeNotFound, ""},
	{share.ErrNotOwner, ProblemCodeForbidden, ""},
	{share.ErrTooManyViewers, ProblemCodeOverloaded, ""},
}

// toProblem hides the text of unexpected errors from the client.
func toProblem(err error) *problemError {
	if problem, ok := errors.AsType[*problemError](err); ok {
		return problem
	}
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		return newRateLimitedProblem(exceeded.RetryAfter)
	}
	if ended, ok := errors.AsType[*share.EndedError](err); ok {
		problem := newProblem(ProblemCodeShareEnded, ended.Error())
		problem.EndReason = new(ShareEndReason(ended.Reason))
		return problem
	}
	for _, sentinel := range sentinelProblems {
		if errors.Is(err, sentinel.err) {
			return newProblem(sentinel.code, sentinel.err.Error()).withField(sentinel.field).withCause(err)
		}
	}
	switch {
	case postgres.IsUnavailable(err):
		return newProblem(ProblemCodeUnavailable, "the database is unavailable").withRetryAfter(time.Second).withCause(err)
	case errors.Is(err, context.DeadlineExceeded):
		return newProblem(ProblemCodeOverloaded, fmt.Sprintf("the request exceeded the %s timeout", requestTimeout)).withRetryAfter(time.Second)
	default:
		return newProblem(ProblemCodeInternalError, "unexpected server error").withCause(err)
	}
}

func writeError(c *gin.Context, err error) {
	c.Abort()
	if c.Writer.Written() {
		return
	}
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.Status(statusClientClosedRequest)
		return
	}
	problem := toProblem(err)
	c.Set(problemKey{}, problem)
	if problem.retryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(problem.retryAfter.Seconds()))))
	}
	if problem.Status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.Header("Content-Type", problemContentType)
	c.JSON(problem.Status, problem.Problem)
}

func writeBindingError(c *gin.Context, err error) {
	writeError(c, newProblem(ProblemCodeInvalidRequest, err.Error()))
}
