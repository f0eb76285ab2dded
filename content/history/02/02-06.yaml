- id: 1794-careless-plan-of-suwon
  year: 1794
  calendar: gregorian
  lunarDate: { year: 1794, month: 1, day: 7 }
  placeIds: [tour-125555]
  source:
    dataset: annals
    reference: wva_11801007_002
  texts:
    ko:
      title: 엉성한 성터 그림의 대가
      summary: 정조가 수원에 쌓을 성의 터를 조잡하게 그려 올린 관리의 벼슬을 빼앗았습니다. 그해 시작된 화성 공사는 도면부터 일꾼의 품삯까지 꼼꼼히 기록되었고, 그 기록은 훗날 복원의 바탕이 되었습니다.
    en:
      title: Dismissed for a careless drawing
      summary: King Jeongjo stripped an official of his post for submitting a crude plan of the ground for the new fortress at Suwon. Work on Hwaseong began that year and was recorded so carefully, down to the wages, that the records later guided its restoration.
    ja:
      title: 粗雑な図面で罷免
      summary: 正祖は、水原に築く城の予定地を粗雑に描いて提出した役人の官職を取り上げました。この年に始まった華城の工事は図面から賃金まで細かく記録され、それがのちの復元の土台になりました。
    zh-Hans:
      title: 因图样草率而丢官
      summary: 正祖因一名官员把水原新城的城址图画得十分粗糙，削去了他的官职。同年动工的华城从图纸到工钱都有详细记录，这些记录后来成为修复的依据。
    es:
      title: Destituido por un plano descuidado
      summary: El rey Jeongjo destituyó a un funcionario por presentar un tosco plano del terreno de la nueva fortaleza de Suwon. Las obras de Hwaseong empezaron ese año y se documentaron con tal detalle, jornales incluidos, que los registros guiaron después su restauración.
    pt:
      title: Demitido por um desenho malfeito
      summary: O rei Jeongjo destituiu um funcionário por apresentar uma planta grosseira do terreno da nova fortaleza de Suwon. As obras de Hwaseong começaram naquele ano e foram tão bem documentadas, até nos salários, que os registros depois guiaram sua restauração.
    vi:
      title: Mất chức vì bản vẽ cẩu thả
      summary: Vua Jeongjo cách chức một viên quan vì dâng bản vẽ sơ sài về khu đất xây thành mới ở Suwon. Công trình Hwaseong khởi công năm ấy được ghi chép tỉ mỉ đến cả tiền công, và hồ sơ đó về sau là cơ sở để phục dựng.
    th:
      title: ถูกปลดเพราะแผนผังหยาบ
      summary: พระเจ้าชองโจทรงปลดขุนนางที่ถวายแผนผังที่ตั้งป้อมใหม่ในซูวอนอย่างลวก ๆ การสร้างป้อมฮวาซองที่เริ่มในปีนั้นมีบันทึกละเอียดถึงค่าแรงคนงาน จนภายหลังใช้เป็นหลักในการบูรณะได้
    id:
      title: Dipecat karena gambar asal-asalan
      summary: Raja Jeongjo mencopot seorang pejabat yang menyerahkan denah kasar lokasi benteng baru di Suwon. Pembangunan Hwaseong dimulai tahun itu dan dicatat begitu teliti, sampai ke upah pekerja, sehingga catatannya kelak menjadi pedoman pemugaran.
