// Command dev is the development server: the production App with an adjustable
// clock, fake senders, /dev routes and a local OpenID Connect issuer.
//
//	dev [serve]   create, migrate and seed the database as needed, then serve
//	dev prepare   the same without serving
//	dev drop      delete the database, its images and its task queue
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"
)

func main() {
	if err := runCommand(strings.Join(os.Args[1:], " ")); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(command string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	s, err := loadSettings()
	if err != nil {
		return err
	}
	switch command {
	case "", "serve", "prepare":
		server, err := newDevServer(ctx, s)
		if err != nil {
			return err
		}
		if command != "prepare" {
			err = server.serve(ctx)
		}
		return errors.Join(err, server.app.Close())
	case "drop":
		return dropData(ctx, s)
	default:
		return errors.New("usage: dev [serve | prepare | drop]")
	}
}
