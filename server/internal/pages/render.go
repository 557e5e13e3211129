// Package pages serves the public web pages, and holds the layout and styles
// that they share with the console.
package pages

import (
	"embed"
	"html/template"
	"io/fs"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
)

// contentSecurityPolicy admits no script at all.
const contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
	"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

//go:embed static templates
var files embed.FS

// ParsePage combines the layout with files that define "title" and "content".
func ParsePage(pageFiles fs.FS, functions template.FuncMap, names ...string) *template.Template {
	layout := template.Must(template.New("layout.html").Funcs(functions).ParseFS(files, "templates/layout.html", "templates/icons.html"))
	return template.Must(layout.ParseFS(pageFiles, names...))
}

// Render writes a page from ParsePage and ends the request.
func Render(c *gin.Context, status int, page *template.Template, data any) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "same-origin")
	c.Render(status, render.HTML{Template: page, Data: data})
	c.Abort()
}

// Notice is a page with one message and an optional link.
type Notice struct {
	Icon, Title, Text string
	LinkText, LinkURL string
}

var noticePage = ParsePage(files, nil, "templates/notice.html")

// RenderNotice is Render for a Notice.
func RenderNotice(c *gin.Context, status int, notice Notice) {
	Render(c, status, noticePage, notice)
}
