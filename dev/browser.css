/* native-stack hides inactive screens with display:none; FlashList then measures 0 px rows and mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
