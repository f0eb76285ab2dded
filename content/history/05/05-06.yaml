- id: 1984-korean-martyrs-canonised
  year: 1984
  calendar: gregorian
  placeIds: [tour-126528, tour-126804]
  source:
    dataset: enwiki-day-page
    reference: '05-06'
  texts:
    ko:
      title: '103위 순교자 시성'
      summary: 교황 요한 바오로 2세가 서울 여의도에서 첫 한국인 사제 김대건을 비롯한 순교자 103명을 성인으로 선포했습니다. 그 가운데 여러 성인의 유해가 절두산 순교성지와 명동성당 지하에 모셔져 있습니다.
    en:
      title: '103 martyrs are made saints'
      summary: At an open-air Mass on Yeouido in Seoul, Pope John Paul the Second canonised 103 martyrs, among them Andrew Kim Dae-geon, the first Korean priest. Relics of several of them are kept at Jeoldusan Martyrs' Shrine and beneath Myeongdong Cathedral.
    ja:
      title: '103人の殉教者を列聖'
      summary: 教皇ヨハネ・パウロ2世がソウルの汝矣島で、初の韓国人司祭の金大建ら103人の殉教者を聖人と宣言しました。その何人かの遺骨は、切頭山殉教聖地と明洞聖堂の地下に納められています。
    zh-Hans:
      title: 一百零三位殉道者封圣
      summary: 教宗若望保禄二世在首尔汝矣岛宣布包括首位韩国籍神父金大建在内的一百零三位殉道者为圣人。其中多位的遗骨供奉在切头山殉教圣地和明洞圣堂的地下。
    es:
      title: Canonización de 103 mártires
      summary: En una misa al aire libre en Yeouido, Seúl, Juan Pablo Segundo canonizó a 103 mártires, entre ellos Andrés Kim Dae-geon, primer sacerdote coreano. Hay reliquias de varios en el Santuario de Jeoldusan y bajo la Catedral de Myeongdong.
    pt:
      title: Canonização de 103 mártires
      summary: Numa missa campal em Yeouido, Seul, João Paulo Segundo canonizou 103 mártires, entre eles André Kim Dae-geon, o primeiro padre coreano. Há relíquias de vários deles no Santuário de Jeoldusan e sob a Catedral de Myeongdong.
    vi:
      title: Tuyên thánh 103 vị tử đạo
      summary: Trong thánh lễ ngoài trời ở Yeouido, Seoul, Giáo hoàng Gioan Phaolô Đệ nhị tuyên thánh 103 vị tử đạo, trong đó có Anrê Kim Dae-geon, linh mục người Hàn đầu tiên. Thánh tích của nhiều vị được giữ ở Thánh địa Jeoldusan và dưới Nhà thờ Myeongdong.
    th:
      title: สถาปนามรณสักขี 103 องค์เป็นนักบุญ
      summary: ในมิสซากลางแจ้งที่ยออีโด พระสันตะปาปายอห์น ปอลที่ 2 ทรงประกาศให้มรณสักขี 103 องค์เป็นนักบุญ รวมถึงคิมแดกอน บาทหลวงเกาหลีคนแรก พระธาตุของหลายองค์อยู่ที่สักการสถานชอลดูซันและใต้อาสนวิหารมยองดง
    id:
      title: '103 martir dinyatakan kudus'
      summary: Dalam misa terbuka di Yeouido, Seoul, Paus Yohanes Paulus Kedua mengkanonisasi 103 martir, termasuk Andreas Kim Dae-geon, imam Korea pertama. Relikui beberapa di antaranya disimpan di Tempat Suci Jeoldusan dan di bawah Katedral Myeongdong.
