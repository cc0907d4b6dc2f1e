export default {
  input: './server/openapi.yaml',
  output: './src/api/generated',
  parser: {
    filters: {
      // The generated stream and multipart code does not work on React Native. eventStream.ts,
      // uploadPhoto.ts and media.ts cover these operations, with the schemas that `orphans` keeps.
      operations: {
        exclude: [
          'POST /scans',
          'POST /chats/{id}/messages',
          'GET /events',
          'POST /media',
          'GET /media/{image_path}',
        ],
      },
      orphans: true,
    },
  },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', auth: false, validator: { response: true } },
  ],
};
