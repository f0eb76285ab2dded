- id: 1471-jongmyo-keepers-dismissed
  year: 1471
  calendar: gregorian
  lunarDate: { year: 1471, month: 3, day: 5 }
  placeIds: [tour-126510]
  source:
    dataset: annals
    reference: wia_10203005_001
  texts:
    ko:
      title: 제기를 잃은 종묘 관원들
      summary: 종묘의 제기가 도둑맞자 성종이 종묘를 맡은 관원을 모두 파직하라고 명했습니다. 소와 코끼리 모양의 술 그릇을 비롯한 제기는 왕조의 조상을 섬기는 신성한 물건으로, 지금도 종묘대제에 쓰입니다.
    en:
      title: Jongmyo's keepers are dismissed
      summary: After ritual vessels went missing from Jongmyo Shrine, King Seongjong ordered every official of the shrine office dismissed. Such vessels, including wine jars shaped like oxen and elephants, were sacred to the royal ancestors and are still used in the rites today.
    ja:
      title: 祭器を失った宗廟の役人たち
      summary: 宗廟の祭器が盗まれ、成宗は宗廟を管理する役人全員の罷免を命じました。牛や象の形の酒器をはじめとする祭器は王家の祖先に捧げる神聖な品で、いまも祭礼に使われています。
    zh-Hans:
      title: 宗庙官员因祭器失窃被罢免
      summary: 宗庙祭器失窃，成宗下令将掌管宗庙的官员全部罢职。牛形、象形酒尊等祭器是供奉王室祖先的神圣之物，这类器物至今仍用于宗庙大祭。
    es:
      title: Destituidos los guardianes de Jongmyo
      summary: Al desaparecer unos vasos rituales del Santuario Jongmyo, el rey Seongjong destituyó a todos los funcionarios encargados. Estos recipientes, algunos con forma de buey o de elefante, estaban consagrados a los antepasados reales y aún se usan en los ritos.
    pt:
      title: Demitidos os guardiões de Jongmyo
      summary: Quando vasos rituais sumiram do Santuário Jongmyo, o rei Seongjong demitiu todos os funcionários responsáveis. Esses recipientes, alguns em forma de boi ou de elefante, eram consagrados aos ancestrais reais e ainda são usados nos ritos.
    vi:
      title: Quan coi Đền Jongmyo bị cách chức
      summary: Khi đồ tế ở Đền Jongmyo bị mất trộm, vua Seongjong cách chức toàn bộ quan viên trông coi. Những đồ tế như bình rượu hình trâu, hình voi là vật thiêng dâng tổ tiên hoàng gia và đến nay vẫn dùng trong tế lễ.
    th:
      title: ผู้ดูแลชงมโยถูกปลด
      summary: เมื่อภาชนะเซ่นไหว้ของศาลเจ้าชงมโยถูกขโมย พระเจ้าซองจงสั่งปลดเจ้าหน้าที่ดูแลทั้งหมด ภาชนะเช่นไหสุรารูปวัวและช้างเป็นของศักดิ์สิทธิ์สำหรับบูรพกษัตริย์ และยังใช้ในพิธีจนทุกวันนี้
    id:
      title: Pengurus Jongmyo dipecat
      summary: Setelah bejana upacara hilang dari Kuil Jongmyo, Raja Seongjong memecat semua pejabat pengurusnya. Bejana semacam itu, termasuk tempat arak berbentuk lembu dan gajah, disucikan bagi leluhur raja dan masih dipakai dalam upacara hingga kini.
