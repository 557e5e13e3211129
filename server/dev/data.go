package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

// createData creates the database and the data directory unless they exist,
// as copies of those of s.Template if it is set.
func createData(ctx context.Context, s settings) error {
	connection, err := connectToMaintenanceDatabase(ctx, s)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", s.databaseName).
		Scan(&exists)
	if err != nil {
		return err
	}
	if !exists {
		_, err = connection.Exec(ctx, fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s",
			quoteIdentifier(s.databaseName), quoteIdentifier(cmp.Or(s.Template, "template0"))))
		if err != nil {
			return fmt.Errorf("create the database of DATABASE_URL: %w", err)
		}
		if s.Template != "" {
			return os.CopyFS(s.dataDirectory, os.DirFS(filepath.Join(s.dataDirectory, "..", s.Template)))
		}
	}
	return os.MkdirAll(s.dataDirectory, 0o700)
}

// dropData removes the database, the data directory and the task queue.
func dropData(ctx context.Context, s settings) error {
	connection, err := connectToMaintenanceDatabase(ctx, s)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, fmt.Sprintf("DROP DATABASE IF EXISTS %s WITH (FORCE)", quoteIdentifier(s.databaseName)))
	return errors.Join(err, os.RemoveAll(s.dataDirectory), dropTaskQueue(ctx, s))
}

func dropTaskQueue(ctx context.Context, s settings) error {
	options, err := redis.ParseURL(s.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	client := redis.NewClient(options)
	defer client.Close()
	// asynq's own DeleteQueue refuses while a killed worker holds a task, and keeps the statistics.
	keys := client.Scan(ctx, 0, "asynq:{"+s.RedisNamespace+"}:*", 1000).Iterator()
	for keys.Next(ctx) {
		err = errors.Join(err, client.Del(ctx, keys.Val()).Err())
	}
	return errors.Join(err, keys.Err(), client.SRem(ctx, "asynq:queues", s.RedisNamespace).Err())
}

func connectToMaintenanceDatabase(ctx context.Context, s settings) (*pgx.Conn, error) {
	maintenanceURL := s.DatabaseURL
	maintenanceURL.Path = "/postgres"
	connection, err := pgx.Connect(ctx, maintenanceURL.String())
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL (%s): %w", s.DatabaseURL.Redacted(), err)
	}
	return connection, nil
}

func quoteIdentifier(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
