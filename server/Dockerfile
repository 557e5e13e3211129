FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY api api
COPY cmd cmd
COPY internal internal
COPY migrations migrations
RUN CGO_ENABLED=0 go build -trimpath -o /out/sweatproof ./cmd/sweatproof && mkdir /out/images

# The base image supplies CA certificates. The binary embeds the migrations, the pages and the time zones.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /out/sweatproof /sweatproof
# A named volume that is mounted here inherits this owner.
COPY --from=build --chown=nonroot:nonroot /out/images /images
EXPOSE 8080
ENTRYPOINT ["/sweatproof"]
CMD ["serve"]
