# From the repository's root: docker compose --env-file .env -f deploy/compose.yaml up -d --build
name: earshot

x-service: &service
  restart: unless-stopped
  # This driver rotates its files, so that logs cannot fill the database's disk.
  logging:
    driver: local

services:
  postgres:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: earshot
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, earshot]
      interval: 5s
      start_period: 60s

  earshot:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    deploy:
      replicas: 2
    env_file: ../.env
    environment:
      DATABASE_URL: postgres://earshot:${POSTGRES_PASSWORD}@postgres/earshot
      HOST: 0.0.0.0
      PORT: 3000
      # Only nginx can reach this port.
      TRUST_PROXY: uniquelocal
    # Kannel runs on the host.
    extra_hosts:
      - host.docker.internal:host-gateway
    # A text in flight is given 20 s.
    stop_grace_period: 30s
    depends_on:
      postgres:
        condition: service_healthy

  nginx:
    <<: *service
    image: nginx:stable
    ports:
      - '443:443'
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ./tls:/etc/nginx/tls:ro
    depends_on:
      earshot:
        condition: service_started
        # nginx looks up the servers' addresses only when it starts.
        restart: true

volumes:
  database:
