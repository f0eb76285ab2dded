- id: 1993-nanjido-landfill-closes
  year: 1993
  calendar: gregorian
  placeIds: [tour-128021]
  source:
    dataset: kowiki-article
    reference: 월드컵공원
  texts:
    ko:
      title: 난지도 매립장 폐쇄
      summary: '15년 동안 서울의 쓰레기를 받아 온 난지도 매립장이 높이 100미터에 가까운 두 산을 남기고 문을 닫았습니다. 흙으로 덮인 그 산들이 지금의 하늘공원과 노을공원입니다.'
    en:
      title: The Nanjido landfill closes
      summary: After taking in Seoul's rubbish for fifteen years, the landfill on Nanjido closed, leaving two mounds nearly a hundred metres high. Capped with soil and planted, they are now Haneul Park and Noeul Park, the hilltops of World Cup Park.
    ja:
      title: 蘭芝島の埋立地が閉鎖
      summary: '15年間ソウルのごみを受け入れた蘭芝島の埋立地が、高さ100メートル近い二つの山を残して閉鎖されました。土で覆われたその山が、いまのハヌル公園とノウル公園です。'
    zh-Hans:
      title: 兰芝岛填埋场关闭
      summary: 接纳首尔垃圾十五年的兰芝岛填埋场关闭，留下两座近百米高的垃圾山。覆土绿化之后，它们成了今天世界杯公园里的蓝天公园和彩霞公园。
    es:
      title: Cierra el vertedero de Nanjido
      summary: Tras recibir durante quince años la basura de Seúl, el vertedero de Nanjido cerró y dejó dos montes de casi cien metros. Cubiertos de tierra y vegetación, son hoy los parques Haneul y Noeul, dentro del Parque de la Copa del Mundo.
    pt:
      title: Fecha o aterro de Nanjido
      summary: Depois de receber o lixo de Seul por quinze anos, o aterro de Nanjido fechou, deixando dois montes de quase cem metros. Cobertos de terra e vegetação, são hoje os parques Haneul e Noeul, no Parque da Copa do Mundo.
    vi:
      title: Đóng cửa bãi rác Nanjido
      summary: Sau mười lăm năm nhận rác của Seoul, bãi chôn lấp Nanjido đóng cửa, để lại hai ngọn núi cao gần một trăm mét. Được phủ đất và trồng cây, chúng nay là công viên Haneul và Noeul thuộc Công viên World Cup.
    th:
      title: ปิดบ่อขยะนันจีโด
      summary: หลังรับขยะของโซลมาสิบห้าปี บ่อฝังกลบนันจีโดก็ปิดลง ทิ้งภูเขาขยะสูงเกือบร้อยเมตรไว้สองลูก เมื่อคลุมดินและปลูกต้นไม้แล้ว ทั้งสองกลายเป็นสวนฮานึลและสวนโนอึลในสวนเวิลด์คัพ
    id:
      title: Tempat pembuangan Nanjido ditutup
      summary: Setelah lima belas tahun menampung sampah Seoul, tempat pembuangan Nanjido ditutup dan menyisakan dua gundukan setinggi hampir seratus meter. Setelah dilapisi tanah dan ditanami, keduanya menjadi Taman Haneul dan Taman Noeul di Taman Piala Dunia.
