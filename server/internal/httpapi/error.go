package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
)

// statusClientClosedRequest is nginx's status for a request that its client abandoned.
const statusClientClosedRequest = 499

func getStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeInvalidRequest, api.ErrorCodeTextBlank, api.ErrorCodeTextTooLong, api.ErrorCodeInvalidImage,
		api.ErrorCodeInvalidEmoji, api.ErrorCodeCaptureTimeInvalid:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthenticated, api.ErrorCodeSignInRefused:
		return http.StatusUnauthorized
	case api.ErrorCodeForbidden, api.ErrorCodeAccountSuspended, api.ErrorCodeMemberRemoved,
		api.ErrorCodeRequestNotAllowed, api.ErrorCodeReviewNotAllowed:
		return http.StatusForbidden
	case api.ErrorCodeNotFound, api.ErrorCodeInviteInvalid:
		return http.StatusNotFound
	case api.ErrorCodeInviteExpired, api.ErrorCodeLeagueFull, api.ErrorCodeLeagueLimitReached,
		api.ErrorCodeProfileIncomplete, api.ErrorCodeSessionActive, api.ErrorCodeGoalMet,
		api.ErrorCodeRequestWindowClosed, api.ErrorCodeUploadTooLate, api.ErrorCodeAlreadyReviewed,
		api.ErrorCodeReactionLimitReached, api.ErrorCodeWeekNotMarkable:
		return http.StatusConflict
	case api.ErrorCodePayloadTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeRateLimited, api.ErrorCodeSocketLimitReached:
		return http.StatusTooManyRequests
	case api.ErrorCodeUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusInternalServerError
	}
}

func abortWithError(c *gin.Context, err error) {
	failure := apperror.Classify(err)
	status := getStatus(failure.Code)
	if status >= http.StatusInternalServerError {
		_ = c.Error(err) // Recorded for logRequests; the result is the same error.
		if c.Request.Context().Err() != nil {
			status = statusClientClosedRequest
		}
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	if status == http.StatusTooManyRequests {
		c.Header("Retry-After", strconv.Itoa(max(int(math.Ceil(failure.RetryAfter.Seconds())), 1)))
	}
	c.AbortWithStatusJSON(status, api.Error{Code: failure.Code, Message: failure.Message})
}

func abortWithRequestError(c *gin.Context, err error) {
	abortWithError(c, toRequestError(err))
}

// toRequestError classifies a failure to read or validate a request.
func toRequestError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodePayloadTooLarge, "the request body exceeds the limit of %d bytes", tooLarge.Limit)
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "%v", err)
}
