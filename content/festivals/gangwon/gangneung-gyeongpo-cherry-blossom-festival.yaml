id: tour-695592
region: gangwon
lat: 37.794261
lng: 128.895501
address: 강원특별자치도 강릉시 경포로 365
importance: 2
startDate: '2026-04-04'
endDate: '2026-04-11'
texts:
  ko:
    name: 강릉 경포벚꽃축제
    description: 강릉에서는 벚꽃길 끝에서 바다를 만납니다. 경포호를 따라 늘어선 꽃나무가 옛 누각 경포대를 지나 해변 쪽으로 이어집니다. 1993년에 시작된 축제로, 낮에는 호숫가에서 공연과 소풍을 즐기고 밤에는 조명이 켜진 꽃 아래를 걷습니다. 길이 평탄해 자전거로 한 바퀴 돌기에도 좋습니다.
  en:
    name: Gangneung Gyeongpo Cherry Blossom Festival
    description: In Gangneung, the blossom trail ends at the sea. Cherry trees follow the shore of Gyeongpo Lake, past the old Gyeongpodae Pavilion and on toward the beach. First held in 1993, the festival offers lakeside performances and picnics by day and illuminated branches after dark. The path is level, making it an easy circuit by bicycle.
  ja:
    name: 江陵鏡浦桜祭り
    description: 江陵では、桜並木の先に海が待っています。鏡浦湖沿いの桜は、古い楼閣の鏡浦台を過ぎて浜辺の方へ続きます。1993年に始まった祭りで、昼は湖畔の公演やピクニック、夜はライトアップされた花を楽しめます。道は平らなので、自転車で一周するのもおすすめです。
  zh-Hans:
    name: 江陵镜浦樱花节
    description: 在江陵，樱花路的尽头是大海。花树沿镜浦湖排开，经过古老的镜浦台，一直伸向海滩。这个节日始于1993年，白天可在湖畔看演出、野餐，夜里则漫步于灯光映照的花下。路面平坦，骑自行车绕湖一周也很轻松。
  es:
    name: Festival de los Cerezos de Gyeongpo en Gangneung
    description: En Gangneung, el camino de flores termina en el mar. Los cerezos bordean el lago Gyeongpo, pasan junto al antiguo pabellón Gyeongpodae y siguen hacia la playa. Creado en 1993, el festival ofrece actuaciones y pícnics de día y ramas iluminadas de noche. El terreno es llano, así que resulta fácil dar la vuelta en bicicleta.
  pt:
    name: Festival das Cerejeiras de Gyeongpo em Gangneung
    description: Em Gangneung, o caminho das flores termina no mar. As cerejeiras margeiam o lago Gyeongpo, passam pelo antigo pavilhão Gyeongpodae e seguem rumo à praia. Criado em 1993, o festival tem apresentações e piqueniques de dia e galhos iluminados à noite. O trajeto é plano, e fica fácil dar a volta de bicicleta.
  vi:
    name: Lễ hội hoa anh đào Gyeongpo Gangneung
    description: Ở Gangneung, cuối con đường hoa là biển. Hàng anh đào men theo hồ Gyeongpo, ngang qua lầu cổ Gyeongpodae rồi hướng ra bãi tắm. Ra đời năm 1993, lễ hội có biểu diễn và dã ngoại bên hồ vào ban ngày, còn ban đêm tán hoa rực ánh đèn. Đường bằng phẳng nên đạp xe một vòng rất nhẹ nhàng.
  th:
    name: เทศกาลซากุระคยองโพแห่งคังนึง
    description: ที่คังนึง ปลายทางสายซากุระคือทะเล แนวต้นไม้เลียบทะเลสาบคยองโพ ผ่านศาลาเก่าแก่คยองโพแดไปทางชายหาด เทศกาลนี้เริ่มใน ค.ศ. 1993 กลางวันมีการแสดงและปิกนิกริมน้ำ กลางคืนได้เดินใต้ดอกไม้ที่ประดับไฟ เส้นทางราบเรียบ จึงปั่นจักรยานรอบทะเลสาบได้สบาย
  id:
    name: Festival Sakura Gyeongpo Gangneung
    description: Di Gangneung, jalan sakura berujung di laut. Pepohonannya menyusuri Danau Gyeongpo, melewati Paviliun Gyeongpodae yang tua, lalu menuju pantai. Festival yang dimulai pada 1993 ini menawarkan pertunjukan dan piknik di tepi danau pada siang hari serta bunga bersorot lampu pada malam hari. Jalurnya datar, mudah dikelilingi dengan sepeda.
