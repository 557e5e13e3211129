package faulttest

import (
	"fmt"
	"io"
	"net/http"
	"os"
	"syscall"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/requestbody"
)

// selfieCheck is a league whose member has been asked for a selfie.
type selfieCheck struct {
	league   apptest.League
	replicas []*replica
	path     string
	form     requestbody.Form
	d        *deployment
}

func startSelfieCheck(d *deployment) selfieCheck {
	league := d.api.CreateLeague()
	request := league.Owner.RequestSelfie(league.Member.StartSession(league))
	fields := map[string]string{"camera": "front", "capturedAt": request.CreatedAt.Format(time.RFC3339Nano)}
	return selfieCheck{
		league:   league,
		replicas: startReplicas(d.t, league, league.Owner, league.Member),
		path:     fmt.Sprintf("/requests/%s/selfie", request.ID),
		form:     requestbody.Form{Image: apptest.EncodeJPEG(320, 240), Fields: fields},
		d:        d,
	}
}

// startUpload sends half of the body, once the server has begun to read it.
// finishUpload sends the rest.
func (c selfieCheck) startUpload() (finishUpload func() (apptest.Response, error)) {
	content, contentType := requestbody.Encode(c.form)
	reader, writer := io.Pipe()
	c.d.t.Cleanup(func() { _ = writer.Close() })
	client := *c.league.Member
	client.Header = http.Header{"Expect": {"100-continue"}}
	result := lo.Async2(func() (apptest.Response, error) {
		return client.TrySend(http.MethodPost, c.path, apptest.RawBody{ContentType: contentType, Content: reader})
	})
	_, err := writer.Write(content[:len(content)/2])
	require.NoError(c.d.t, err)
	return func() (apptest.Response, error) {
		_, _ = writer.Write(content[len(content)/2:]) // The result reports a broken connection.
		_ = writer.Close()
		return (<-result).Unpack()
	}
}

func (c selfieCheck) submitSelfie() apptest.Response {
	return c.league.Member.Post(c.path, c.form)
}

// assertOneSelfie checks that response's selfie is the only one, in the clients and in storage.
func (c selfieCheck) assertOneSelfie(response apptest.Response) {
	t := c.d.t
	t.Helper()
	selfie := apptest.Decode[api.Selfie](response)
	assertReplicasEqualFreshSnapshots(t, c.replicas)
	reviews := c.replicas[0].getState().Dashboard.PendingReviews
	require.Len(t, reviews, 1)
	assert.Equal(t, selfie.ID, reviews[0].ID)
	waitUntil(t, "only one image and its thumbnail are stored", func() bool { return c.d.countImageFiles() == 2 })
	c.league.Owner.Get(selfie.Image.URL).RequireSuccess()
}

func TestServerIsKilledWhileReceivingAnUpload(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	server := d.startInstance()
	check := startSelfieCheck(d)
	finishUpload := check.startUpload()

	server.stop(syscall.SIGKILL)
	_, err := finishUpload()
	d.startInstance()

	require.Error(t, err)
	check.assertOneSelfie(check.submitSelfie())
}

func TestServerIsKilledBetweenStoringAndCommittingAnUpload(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	server := d.startInstanceAt(apptest.StartTime)
	check := startSelfieCheck(d)
	lockHolder := lo.Must(d.connectToDatabase().Begin(t.Context()))
	lo.Must(lockHolder.Exec(t.Context(), "SELECT FROM leagues FOR NO KEY UPDATE"))
	finishUpload := check.startUpload()
	result := lo.Async2(finishUpload)
	waitUntil(t, "the files are stored", func() bool { return d.countImageFiles() == 2 })

	server.stop(syscall.SIGKILL)
	require.NoError(t, lockHolder.Rollback(t.Context()))
	require.Error(t, (<-result).B)
	d.startInstanceAt(apptest.StartTime.Add(10 * time.Minute))

	check.assertOneSelfie(check.submitSelfie())
}

func TestUploadIsUnavailableWhileStorageIsUnwritable(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	d.startInstance()
	check := startSelfieCheck(d)

	require.NoError(t, os.Chmod(d.imageDirectory, 0o500))

	check.submitSelfie().RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	check.league.Member.SendMessage(check.league, "Chat still works")
	require.NoError(t, os.Chmod(d.imageDirectory, 0o700))
	check.assertOneSelfie(check.submitSelfie())
}

// A rename from there would fail if the image directory were a mounted volume.
func TestUploadDoesNotUseTheSystemsTemporaryDirectory(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	d.environment["TMPDIR"] = "/nonexistent"
	d.startInstance()
	check := startSelfieCheck(d)

	check.assertOneSelfie(check.submitSelfie())
}

func TestSlowUploadsHoldNoLockAndNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	d.environment["DATABASE_CONNECTIONS"] = "2"
	d.startInstance()
	check := startSelfieCheck(d)
	uploads := lo.Times(4, func(int) func() (apptest.Response, error) { return check.startUpload() })

	check.league.Member.SendMessage(check.league, "Still uploading")

	for _, finishUpload := range uploads {
		check.assertOneSelfie(lo.Must(finishUpload()))
	}
}
