- id: 1984-first-papal-visit
  year: 1984
  calendar: gregorian
  placeIds: [tour-126528]
  source:
    dataset: kowiki-day-page
    reference: '05-03'
  texts:
    ko:
      title: 교황의 첫 한국 방문
      summary: 요한 바오로 2세가 한국 천주교 200주년을 맞아 교황으로는 처음 한국을 찾아, 공항에서 땅에 입을 맞추었습니다. 그가 가장 먼저 향한 곳은 1860년대에 신자들이 처형된 한강 가의 절두산 순교성지였습니다.
    en:
      title: The first papal visit to Korea
      summary: John Paul the Second became the first pope to visit Korea, kissing the ground on arrival for the bicentenary of its Catholic Church. His first stop was Jeoldusan Martyrs' Shrine, the riverside cliff where believers were executed in the 1860s.
    ja:
      title: 教皇が初めて韓国を訪問
      summary: ヨハネ・パウロ2世が韓国カトリック教会の200周年に合わせて教皇として初めて訪韓し、空港で大地に口づけしました。最初に向かったのは、1860年代に信者が処刑された川辺の切頭山殉教聖地でした。
    zh-Hans:
      title: 教宗首次访韩
      summary: 若望保禄二世为韩国天主教二百周年而来，成为首位访韩的教宗，抵达时亲吻了大地。他的第一站是切头山殉教圣地，十九世纪六十年代信徒曾在这处江边悬崖被处死。
    es:
      title: Primera visita papal a Corea
      summary: Juan Pablo Segundo, primer papa en visitar Corea, besó el suelo al llegar para el bicentenario de su Iglesia católica. Su primera parada fue el Santuario de los Mártires de Jeoldusan, el risco donde se ejecutó a creyentes en la década de 1860.
    pt:
      title: Primeira visita papal à Coreia
      summary: João Paulo Segundo, o primeiro papa a visitar a Coreia, beijou o chão ao chegar para o bicentenário da Igreja Católica local. Sua primeira parada foi o Santuário dos Mártires de Jeoldusan, o penhasco onde fiéis foram executados na década de 1860.
    vi:
      title: Giáo hoàng lần đầu thăm Hàn Quốc
      summary: Gioan Phaolô Đệ nhị, giáo hoàng đầu tiên thăm Hàn Quốc, cúi hôn mặt đất khi đến dự kỷ niệm hai trăm năm Giáo hội nơi đây. Điểm dừng đầu tiên là Thánh địa Jeoldusan, vách đá ven sông nơi tín hữu bị hành quyết vào thập niên 1860.
    th:
      title: พระสันตะปาปาเยือนเกาหลีครั้งแรก
      summary: ยอห์น ปอลที่ 2 เป็นพระสันตะปาปาองค์แรกที่เยือนเกาหลี และทรงจุมพิตพื้นดินเมื่อมาถึงในวาระสองร้อยปีคริสตจักรคาทอลิกเกาหลี จุดแรกที่เสด็จคือสักการสถานชอลดูซัน ผาริมน้ำที่ผู้ศรัทธาถูกประหารในทศวรรษ 1860
    id:
      title: Kunjungan paus pertama ke Korea
      summary: Yohanes Paulus Kedua, paus pertama yang mengunjungi Korea, mencium tanah saat tiba untuk dua abad Gereja Katolik setempat. Tujuan pertamanya Tempat Suci Martir Jeoldusan, tebing tepi sungai tempat umat dieksekusi pada 1860-an.
