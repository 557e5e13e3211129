package push

import (
	"bytes"
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"

	"sweatproof/server/api"
	"sweatproof/server/internal/config"
)

const (
	// APNs refuses a provider token older than 60 minutes, and a renewal within 20.
	providerTokenLifetime = 40 * time.Minute
	requestTimeout        = 10 * time.Second
	pingInterval          = time.Minute
	maxResponseSize       = 4096
)

// APNSSender is the Sender for the Apple Push Notification service.
type APNSSender struct {
	settings config.Push
	key      *ecdsa.PrivateKey
	client   *http.Client
	clock    clockwork.Clock

	mutex         sync.Mutex
	providerToken string
	renewAt       time.Time
}

type apnsResponse struct {
	status int
	Reason string `json:"reason"`
	// Timestamp accompanies status 410, in epoch milliseconds.
	Timestamp int64 `json:"timestamp"`
}

// NewTransport returns the HTTP/2 transport that APNs requires. Its pings detect
// a long-lived connection that has silently died.
func NewTransport() *http.Transport {
	return &http.Transport{
		Proxy:             http.ProxyFromEnvironment,
		ForceAttemptHTTP2: true,
		HTTP2:             &http.HTTP2Config{SendPingTimeout: pingInterval},
	}
}

// NewAPNSSender fails if the configured key cannot sign a provider token.
func NewAPNSSender(settings config.Push, transport http.RoundTripper, clock clockwork.Clock) (*APNSSender, error) {
	key, err := jwt.ParseECPrivateKeyFromPEM([]byte(settings.Key))
	if err != nil {
		return nil, fmt.Errorf("parse APNS_KEY_FILE: %w", err)
	}
	client := &http.Client{Transport: transport, Timeout: requestTimeout}
	sender := &APNSSender{settings: settings, key: key, client: client, clock: clock}
	if _, err := sender.getProviderToken(); err != nil {
		return nil, fmt.Errorf("sign with APNS_KEY_FILE: %w", err)
	}
	return sender, nil
}

// Send implements Sender.
func (s *APNSSender) Send(ctx context.Context, message Message) error {
	response, err := s.post(ctx, message)
	if err == nil && response.Reason == "ExpiredProviderToken" {
		response, err = s.post(ctx, message)
	}
	if err != nil {
		return err
	}
	switch status := response.status; {
	case status == http.StatusOK:
		return nil
	case status == http.StatusGone:
		return &UnregisteredError{Since: time.UnixMilli(response.Timestamp)}
	case status == http.StatusRequestEntityTooLarge, status == http.StatusBadRequest && response.Reason != "IdleTimeout":
		return fmt.Errorf("%w: APNs status %d %s", ErrRejected, response.status, response.Reason)
	default:
		return fmt.Errorf("APNs status %d %s", response.status, response.Reason)
	}
}

func (s *APNSSender) post(ctx context.Context, message Message) (apnsResponse, error) {
	providerToken, err := s.getProviderToken()
	if err != nil {
		return apnsResponse{}, err
	}
	request, err := s.buildRequest(ctx, message, providerToken)
	if err != nil {
		return apnsResponse{}, err
	}
	httpResponse, err := s.client.Do(request)
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		// The URL holds the device token, which does not belong in a log.
		return apnsResponse{}, fmt.Errorf("request APNs: %w", urlError.Err)
	}
	defer httpResponse.Body.Close()

	response := apnsResponse{status: httpResponse.StatusCode}
	// A success has no body, and the status alone classifies a failure.
	_ = json.NewDecoder(io.LimitReader(httpResponse.Body, maxResponseSize)).Decode(&response)
	if response.Reason == "ExpiredProviderToken" {
		s.expireProviderToken(providerToken)
	}
	return response, nil
}

func (s *APNSSender) buildRequest(ctx context.Context, message Message, providerToken string) (*http.Request, error) {
	payload, err := encodePayload(message)
	if err != nil {
		return nil, err
	}
	address := strings.TrimRight(s.settings.URL, "/") + "/3/device/" + message.DeviceToken
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, address, bytes.NewReader(payload))
	if err != nil {
		return nil, err
	}
	request.Header.Set("authorization", "bearer "+providerToken)
	request.Header.Set("apns-topic", s.settings.Topic)
	request.Header.Set("apns-push-type", "alert")
	request.Header.Set("apns-priority", "10")
	request.Header.Set("apns-expiration", strconv.FormatInt(message.ExpiresAt.Unix(), 10))
	// The collapse id becomes the notification's identifier on the device, so a
	// repeat replaces it and the app can remove it.
	request.Header.Set("apns-collapse-id", message.Notification.ID)
	return request, nil
}

// encodePayload puts what the app reads (src/platform/native/push.ts) beside "aps".
func encodePayload(message Message) ([]byte, error) {
	notification := message.Notification
	interruptionLevel := "active"
	if notification.Channel == api.NotificationChannelSelfieChecks {
		interruptionLevel = "time-sensitive"
	}
	return json.Marshal(map[string]any{
		"aps": map[string]any{
			"alert":              map[string]string{"title": notification.Title, "body": notification.Body},
			"badge":              message.BadgeCount,
			"sound":              "default",
			"thread-id":          fmt.Sprintf("%s:%s", notification.LeagueID, notification.Channel),
			"interruption-level": interruptionLevel,
		},
		"id":        notification.ID,
		"leagueId":  notification.LeagueID,
		"createdAt": notification.CreatedAt,
		"url":       notification.URL,
	})
}

func (s *APNSSender) getProviderToken() (string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	now := s.clock.Now()
	if now.Before(s.renewAt) {
		return s.providerToken, nil
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256,
		jwt.RegisteredClaims{Issuer: s.settings.TeamID, IssuedAt: jwt.NewNumericDate(now)})
	token.Header["kid"] = s.settings.KeyID
	signed, err := token.SignedString(s.key)
	if err == nil {
		s.providerToken, s.renewAt = signed, now.Add(providerTokenLifetime)
	}
	return signed, err
}

// expireProviderToken does nothing if a concurrent request has already renewed the token.
func (s *APNSSender) expireProviderToken(refusedToken string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.providerToken == refusedToken {
		s.renewAt = time.Time{}
	}
}
