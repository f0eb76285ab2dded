- id: 1919-kang-u-gyu-attack
  year: 1919
  calendar: gregorian
  placeIds: [tour-250364]
  source:
    dataset: kowiki-article
    reference: 사이토 총독 암살미수 사건
  texts:
    ko:
      title: 강우규, 새 총독에게 폭탄을 던지다
      summary: 예순이 넘은 강우규가 서울에 도착한 새 총독 사이토의 마차에 폭탄을 던졌으나, 총독은 무사했고 주변에서 사상자가 났습니다. 이듬해 순국한 그의 동상이 현장인 옛 서울역 앞에 서 있습니다.
    en:
      title: Kang U-gyu attacks the new governor-general
      summary: Kang U-gyu, an activist in his sixties, threw a bomb at the arriving Japanese governor-general, missing him but causing casualties nearby. Executed the next year, he is commemorated by a statue at the scene, outside old Seoul Station.
    ja:
      title: 姜宇奎、新総督に爆弾を投げる
      summary: 六十代の独立運動家、姜宇奎が着任した斎藤総督に爆弾を投げ、総督は無事でしたが周囲に死傷者が出ました。翌年処刑された彼の銅像が、現場の旧ソウル駅前に立っています。
    zh-Hans:
      title: 姜宇奎向新任总督投弹
      summary: 年过六旬的姜宇奎向刚到任的日本总督投掷炸弹，总督无恙，周围有人伤亡。他次年被处死，铜像立在事发地旧首尔站前。
    es:
      title: Kang U-gyu ataca al nuevo gobernador general
      summary: El activista sexagenario Kang U-gyu lanzó una bomba al nuevo gobernador general japonés, que salió ileso, aunque hubo víctimas alrededor. Ejecutado al año siguiente, tiene una estatua en el lugar, ante la antigua estación de Seúl.
    pt:
      title: Kang U-gyu ataca o novo governador-geral
      summary: O ativista sexagenário Kang U-gyu lançou uma bomba contra o novo governador-geral japonês, que saiu ileso, mas houve vítimas ao redor. Executado no ano seguinte, tem uma estátua no local, diante da antiga estação de Seul.
    vi:
      title: Kang U-gyu ném bom tân toàn quyền
      summary: Kang U-gyu, nhà hoạt động ngoài sáu mươi tuổi, ném bom vào viên toàn quyền Nhật mới đến nhưng không trúng, chỉ gây thương vong xung quanh. Ông bị hành quyết năm sau, và tượng ông đứng tại hiện trường trước ga Seoul cũ.
    th:
      title: คังอูกยูขว้างระเบิดใส่ข้าหลวงใหญ่
      summary: คังอูกยู นักเคลื่อนไหววัยหกสิบเศษขว้างระเบิดใส่ข้าหลวงใหญ่ญี่ปุ่นคนใหม่ ซึ่งรอดมาได้ แต่คนรอบข้างบาดเจ็บล้มตาย เขาถูกประหารในปีถัดมา และมีรูปปั้นอยู่ที่เกิดเหตุหน้าสถานีโซลเดิม
    id:
      title: Kang U-gyu menyerang gubernur jenderal baru
      summary: Kang U-gyu, pejuang berusia enam puluhan, melempar bom ke gubernur jenderal Jepang yang baru tiba; sasarannya selamat, tetapi jatuh korban di sekitarnya. Ia dieksekusi setahun kemudian, dan patungnya berdiri di lokasi kejadian, di depan Stasiun Seoul lama.
