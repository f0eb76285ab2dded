- id: 2005-naksansa-wildfire
  year: 2005
  calendar: gregorian
  placeIds: [tour-125773]
  source:
    dataset: kowiki-day-page
    reference: '04-05'
  texts:
    ko:
      title: 산불에 휩싸인 낙산사
      summary: 강풍을 탄 산불이 양양 낙산사를 덮쳐 전각 대부분을 태우고 15세기의 동종까지 녹였습니다. 절은 발굴 조사와 김홍도의 그림을 바탕으로 다시 세워졌습니다.
    en:
      title: Wildfire sweeps through Naksansa
      summary: A forest fire driven by strong winds burned most of Naksansa Temple on the east coast and melted its fifteenth-century bronze bell. The halls were rebuilt with the help of excavations and an eighteenth-century painting by Kim Hong-do.
    ja:
      title: 山火事が洛山寺を襲う
      summary: 強風にあおられた山火事が東海岸の洛山寺を襲い、建物の大半を焼いて15世紀の銅鐘まで溶かしました。寺は発掘調査と金弘道が描いた18世紀の絵をもとに再建されました。
    zh-Hans:
      title: 山火吞没洛山寺
      summary: 借着强风的山火烧毁了东海岸洛山寺的大部分殿阁，连十五世纪的铜钟也被熔化。寺院后来依据考古发掘和十八世纪金弘道的画作重建。
    es:
      title: Un incendio arrasa Naksansa
      summary: Un incendio forestal avivado por el viento quemó casi todo el Templo Naksansa, en la costa este, y fundió su campana de bronce del siglo XV. Las salas se reconstruyeron con ayuda de excavaciones y de una pintura de Kim Hong-do.
    pt:
      title: Um incêndio devasta Naksansa
      summary: Um incêndio florestal atiçado pelo vento queimou quase todo o Templo Naksansa, na costa leste, e derreteu seu sino de bronze do século XV. Os salões foram refeitos com base em escavações e numa pintura setecentista de Kim Hong-do.
    vi:
      title: Cháy rừng thiêu Chùa Naksansa
      summary: Đám cháy rừng theo gió mạnh thiêu rụi phần lớn Chùa Naksansa ở bờ đông và làm chảy quả chuông đồng thế kỷ 15. Các điện thờ được dựng lại dựa trên kết quả khai quật và một bức tranh thế kỷ 18 của Kim Hong-do.
    th:
      title: ไฟป่าเผาวัดนักซันซา
      summary: ไฟป่าที่โหมด้วยลมแรงเผาวัดนักซันซาริมฝั่งตะวันออกเกือบทั้งวัด และหลอมระฆังสำริดสมัยศตวรรษที่ 15 อาคารต่าง ๆ สร้างขึ้นใหม่โดยอาศัยการขุดค้นและภาพวาดสมัยศตวรรษที่ 18 ของคิมฮงโด
    id:
      title: Kebakaran hutan melanda Naksansa
      summary: Kebakaran hutan yang diembus angin kencang menghanguskan sebagian besar Kuil Naksansa di pantai timur dan melelehkan lonceng perunggu abad ke-15. Balai-balainya dibangun ulang berdasarkan penggalian dan lukisan abad ke-18 karya Kim Hong-do.
