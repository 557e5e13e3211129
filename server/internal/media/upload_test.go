package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/media"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/requestbody"
)

var (
	red   = color.NRGBA{R: 255, A: 255}
	green = color.NRGBA{G: 255, A: 255}
	blue  = color.NRGBA{B: 255, A: 255}
	white = color.NRGBA{R: 255, G: 255, B: 255, A: 255}
)

func encodeImage(source image.Image, format imaging.Format) []byte {
	var buffer bytes.Buffer
	lo.Must0(imaging.Encode(&buffer, source, format))
	return buffer.Bytes()
}

// drawQuadrants takes the colors in reading order.
func drawQuadrants(width, height int, colors [4]color.NRGBA) image.Image {
	canvas := imaging.New(width, height, white)
	for index, fill := range colors {
		canvas = imaging.Paste(canvas, imaging.New(width/2, height/2, fill), image.Pt(index%2*width/2, index/2*height/2))
	}
	return canvas
}

// readQuadrants rounds away the JPEG error.
func readQuadrants(source image.Image) (colors [4]color.NRGBA) {
	size := source.Bounds().Size()
	for index := range colors {
		r, g, b, _ := source.At(size.X*(1+index%2*2)/4, size.Y*(1+index/2*2)/4).RGBA()
		colors[index] = color.NRGBA{R: uint8(r >> 15 * 255), G: uint8(g >> 15 * 255), B: uint8(b >> 15 * 255), A: 255}
	}
	return colors
}

// addEXIF inserts an APP1 segment with an orientation and a GPS latitude of 51°30'26" N.
func addEXIF(jpeg []byte, orientation uint16) []byte {
	segment := []byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08")
	for _, field := range []any{
		uint16(2), // The first directory: Orientation and GPSInfo.
		[]uint16{0x0112, 3, 0, 1, orientation, 0}, []uint16{0x8825, 4, 0, 1, 0, 38}, uint32(0),
		uint16(2), // The GPS directory: GPSLatitudeRef and GPSLatitude.
		[]uint16{1, 2, 0, 2, 'N' << 8, 0}, []uint16{2, 5, 0, 3, 0, 68}, uint32(0),
		[]uint32{51, 1, 30, 1, 26, 1},
	} {
		segment = lo.Must(binary.Append(segment, binary.BigEndian, field))
	}
	return slices.Concat(jpeg[:2], binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(segment)+2)), segment, jpeg[2:])
}

// declarePNGSize returns a PNG of one pixel whose header claims another size.
func declarePNGSize(width, height uint32) []byte {
	data := encodeImage(imaging.New(1, 1, white), imaging.PNG)
	binary.BigEndian.PutUint32(data[16:], width)
	binary.BigEndian.PutUint32(data[20:], height)
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))
	return data
}

func postChatImage(league apptest.League, data []byte) apptest.Response {
	return league.Owner.Post(league.FormatPath("/images"), requestbody.Form{Image: data})
}

func uploadChatImage(league apptest.League, data []byte) api.Image {
	return apptest.Decode[api.Image](postChatImage(league, data))
}

func downloadImage(league apptest.League, path string) image.Image {
	response := league.Owner.Get(path)
	response.RequireSuccess()
	return lo.Must(imaging.Decode(bytes.NewReader(response.Body)))
}

func TestEveryEXIFOrientationIsStoredUpright(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	upright := [4]color.NRGBA{red, green, blue, white}
	// Each entry is how a camera stores the upright picture under that orientation.
	for orientation, stored := range map[uint16][4]color.NRGBA{
		1: upright, 2: {green, red, white, blue}, 3: {white, blue, green, red}, 4: {blue, white, red, green},
		5: {red, blue, green, white}, 6: {green, white, red, blue}, 7: {white, green, blue, red}, 8: {blue, red, white, green},
	} {
		size := lo.Ternary(orientation <= 4, image.Pt(64, 32), image.Pt(32, 64))

		uploaded := uploadChatImage(league, addEXIF(encodeImage(drawQuadrants(size.X, size.Y, stored), imaging.JPEG), orientation))

		assert.Equal(t, image.Pt(64, 32), image.Pt(uploaded.Width, uploaded.Height), "orientation %d", orientation)
		assert.Equal(t, upright, readQuadrants(downloadImage(league, uploaded.URL)), "orientation %d", orientation)
	}
}

func TestGPSTagsAreNotServed(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	uploaded := uploadChatImage(league, addEXIF(apptest.EncodeJPEG(800, 600), 1))

	for _, path := range []string{uploaded.URL, uploaded.ThumbnailURL} {
		body := league.Owner.Get(path).Body
		// Quantization tables follow the start marker, so there is no metadata segment.
		assert.Equal(t, []byte{0xff, 0xd8, 0xff, 0xdb}, body[:4])
		assert.NotContains(t, string(body), "Exif")
	}
}

func TestInvalidSelfieIsRefusedAndTheRequestStaysAnswerable(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	request := league.Owner.RequestSelfie(league.Member.StartSession(league))
	photo := drawQuadrants(400, 300, [4]color.NRGBA{red, green, blue, white})
	jpeg := encodeImage(photo, imaging.JPEG)

	for name, data := range map[string][]byte{
		"HEIC":           []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic\x00\x00\x00\x08mdat"),
		"TIFF":           encodeImage(photo, imaging.TIFF),
		"GIF":            encodeImage(photo, imaging.GIF),
		"truncated JPEG": jpeg[:len(jpeg)/2],
		"truncated PNG":  declarePNGSize(100, 100),
		"900 megapixels": declarePNGSize(30_000, 30_000),
	} {
		response := league.Member.UploadSelfie(request, data, league.Server.Clock.Now())

		assert.Equal(t, http.StatusBadRequest, response.Status, name)
		assert.Contains(t, string(response.Body), api.ErrorCodeInvalidImage, name)
	}

	assert.Empty(t, league.Server.ListImageFiles())
	assert.Equal(t, api.SessionStateSubmitted, league.Member.SubmitSelfie(request).Session.State)
}

func TestImageIsLimitedTo50Megapixels(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	// At the limit the header passes, and only the missing pixel data is refused.
	assert.Contains(t, string(postChatImage(league, declarePNGSize(10_000, 5_000)).Body), "cannot be decoded")
	assert.Contains(t, string(postChatImage(league, declarePNGSize(50_000_001, 1)).Body), "the limit is 50 megapixels")
}

func TestUploadIsLimitedTo10MB(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	data := make([]byte, 10<<20+1)
	copy(data, apptest.EncodeJPEG(8, 8))

	postChatImage(league, data[:10<<20]).RequireSuccess()
	postChatImage(league, data).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestEmptyUploadIsRefused(t *testing.T) {
	t.Parallel()
	postChatImage(apptest.NewServer(t).CreateLeague(), nil).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestLongEdgeIsLimitedByPurpose(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	request := league.Owner.RequestSelfie(league.Member.StartSession(league))
	measure := func(path string) image.Point { return downloadImage(league, path).Bounds().Size() }

	chatImage := uploadChatImage(league, apptest.EncodeJPEG(2049, 1))
	selfie := apptest.Decode[api.Selfie](league.Member.UploadSelfie(request, apptest.EncodeJPEG(16, 1601), league.Server.Clock.Now()))
	user := apptest.Decode[api.User](league.Owner.Put("/me/avatar", requestbody.Form{Image: apptest.EncodeJPEG(513, 16)}))

	assert.Equal(t, image.Pt(2048, 1), measure(chatImage.URL))
	assert.Equal(t, image.Pt(640, 1), measure(chatImage.ThumbnailURL))
	assert.Equal(t, image.Pt(16, 1600), measure(selfie.Image.URL))
	assert.Equal(t, image.Pt(512, 16), measure(*user.AvatarURL))
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	uploaded := uploadChatImage(league, encodeImage(drawQuadrants(32, 32, [4]color.NRGBA{red}), imaging.PNG))

	assert.Equal(t, [4]color.NRGBA{red, white, white, white}, readQuadrants(downloadImage(league, uploaded.URL)))
}

func TestImageIsNotCacheableByProxies(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")

	assert.Contains(t, client.Get(client.SetAvatar()).Header.Get("Cache-Control"), "private")
}

func TestFilesOfAnInterruptedUploadAreErasedAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	bucket := lo.Must(media.OpenBucket(t.Context(), server.Config.StorageURL))
	defer bucket.Close()
	upload := media.Upload{Data: apptest.EncodeJPEG(8, 8), Purpose: model.ImageAvatar}
	require.Panics(t, func() {
		_ = media.NewStore(server.DB, bucket, server.Clock).Save(t.Context(), upload, func(model.Image) error { panic("interrupted") })
	})
	server.RunDueWork()
	require.Len(t, server.ListImageFiles(), 2)

	server.Clock.Advance(10 * time.Minute)
	server.RunDueWork()

	assert.Empty(t, server.ListImageFiles())
}
