package seed

import (
	"bytes"
	"image/jpeg"

	"github.com/fogleman/gg"
	"github.com/samber/lo"
)

// The drawing's coordinates, and the pixels per unit.
const (
	portraitWidth  = 300
	portraitHeight = 400
	portraitScale  = 1.6
)

var (
	wallColors  = []string{"#5B7FB4", "#E8A765", "#7CC4B6", "#A68BD4", "#E58B86"}
	shirtColors = []string{"#10151F", "#0A66D6", "#C2185B", "#14733F"}
)

// DrawSamplePhoto returns a JPEG of 480 x 640 pixels.
func DrawSamplePhoto() []byte {
	return drawPortrait(jonas, 1)
}

// drawPortrait returns a JPEG of person in a gym. variant chooses the colors.
func drawPortrait(person member, variant int) []byte {
	canvas := gg.NewContext(portraitWidth*portraitScale, portraitHeight*portraitScale)
	canvas.Scale(portraitScale, portraitScale)
	drawGym(canvas, wallColors[variant%len(wallColors)])
	drawBody(canvas, person, shirtColors[variant%len(shirtColors)])
	drawHead(canvas, person)
	var buffer bytes.Buffer
	lo.Must0(jpeg.Encode(&buffer, canvas.Image(), &jpeg.Options{Quality: 90}))
	return buffer.Bytes()
}

func drawGym(canvas *gg.Context, wallColor string) {
	canvas.SetHexColor(wallColor)
	canvas.Clear()
	canvas.DrawRoundedRectangle(18, 40, 84, 130, 8)
	fillPath(canvas, "#FFFFFF48")
	canvas.DrawRectangle(200, 96, 100, 8)
	canvas.DrawRoundedRectangle(222, 72, 14, 56, 4)
	canvas.DrawRoundedRectangle(240, 80, 12, 40, 4)
	fillPath(canvas, "#10151F4C")
}

func drawBody(canvas *gg.Context, person member, shirtColor string) {
	if person.hasLongHair {
		canvas.DrawRoundedRectangle(82, 130, 136, 160, 56)
		fillPath(canvas, person.hairColor)
	}
	canvas.MoveTo(30, 400)
	canvas.CubicTo(30, 310, 70, 280, 150, 280)
	canvas.CubicTo(230, 280, 270, 310, 270, 400)
	fillPath(canvas, shirtColor)
	canvas.DrawRoundedRectangle(128, 236, 44, 61, 20)
	fillPath(canvas, person.skinColor)
}

func drawHead(canvas *gg.Context, person member) {
	canvas.DrawEllipse(150, 184, 58, 66)
	fillPath(canvas, person.skinColor)

	canvas.MoveTo(90, 168)
	canvas.CubicTo(88, 122, 114, 106, 150, 106)
	canvas.CubicTo(186, 106, 212, 122, 210, 168)
	canvas.QuadraticTo(150, 140, 90, 168)
	fillPath(canvas, person.hairColor)

	// Headband and smile.
	canvas.MoveTo(91, 166)
	canvas.QuadraticTo(150, 137, 209, 166)
	canvas.LineTo(209, 180)
	canvas.QuadraticTo(150, 152, 91, 180)
	canvas.ClosePath()
	canvas.MoveTo(128, 218)
	canvas.QuadraticTo(150, 241, 172, 218)
	fillPath(canvas, "#FFFFFF")

	canvas.DrawCircle(128, 194, 5)
	canvas.DrawCircle(172, 194, 5)
	fillPath(canvas, "#1C1410")
}

func fillPath(canvas *gg.Context, hexColor string) {
	canvas.SetHexColor(hexColor)
	canvas.Fill()
}
