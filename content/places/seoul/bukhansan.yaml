id: tour-127220
region: seoul
lat: 37.621176
lng: 126.993956
address: 서울특별시 성북구 보국문로 262
importance: 3
category: nature
placeType: mountain
petPolicy: partial
texts:
  ko:
    name: 북한산국립공원
    description: 지하철과 버스로 닿는 국립공원은 세계에서도 드뭅니다. 서울 북쪽에 솟은 화강암 봉우리 가운데 가장 높은 백운대는 해발 약 836미터이고, 그 옆의 매끈한 인수봉에는 암벽 등반가들이 매달립니다. 능선에는 전쟁 때 왕이 피할 수 있도록 1711년에 쌓은 산성이 이어지고, 골짜기에는 백여 곳의 절과 암자가 있습니다. 정상 부근은 가파른 바윗길이므로 접지력 좋은 신발이 필요합니다. 가볍게 걷고 싶다면 산자락을 도는 둘레길을 택하십시오.
  en:
    name: Bukhansan National Park
    description: Few national parks can be reached by subway and city bus. Of the granite peaks rising over northern Seoul, the highest is Baegundae, at about 836 metres, while rock climbers cling to the smooth dome of Insubong beside it. A fortress wall built in 1711 as a royal refuge follows the ridges, and around a hundred temples and hermitages occupy the valleys. The summit approach is steep, bare rock, so wear shoes with good grip. For something gentler, take the Dulle-gil trail around the foothills.
  ja:
    name: 北漢山国立公園
    description: 地下鉄と路線バスで行ける国立公園は、世界でも珍しい存在です。ソウルの北にそびえる花崗岩の峰のうち、最高峰の白雲台は標高約836メートルで、隣の滑らかな仁寿峰にはクライマーが取り付いています。尾根には王の避難所として1711年に築かれた山城が続き、谷には百ほどの寺や庵があります。山頂付近は急な岩場なので、滑りにくい靴が必要です。気軽に歩くなら、山裾を巡るトゥルレキルを選んでください。
  zh-Hans:
    name: 北汉山国立公园
    description: 坐地铁和公交车就能到达的国立公园，在世界上并不多见。耸立在首尔北部的花岗岩群峰中，最高的白云台海拔约836米，旁边光滑的仁寿峰上常有攀岩者的身影。山脊上绵延着1711年为国王避难而筑的山城，山谷间散布着约一百座寺庙和庵堂。接近山顶的路段是陡峭的裸岩，需要穿防滑的鞋。想走得轻松些，可以选择环绕山脚的步道。
  es:
    name: Parque Nacional Bukhansan
    description: A pocos parques nacionales se llega en metro y autobús urbano. De los picos de granito que dominan el norte de Seúl, el más alto es Baegundae, de unos 836 metros; a su lado, los escaladores trepan por la lisa cúpula de Insubong. Una muralla construida en 1711 como refugio real recorre las crestas, y un centenar de templos y ermitas ocupa los valles. El tramo final es de roca desnuda y empinada, así que lleve buen calzado. Para algo más suave, tome el sendero Dulle-gil, que rodea la montaña.
  pt:
    name: Parque Nacional Bukhansan
    description: A poucos parques nacionais se chega de metrô e ônibus urbano. Dos picos de granito que dominam o norte de Seul, o mais alto é o Baegundae, com cerca de 836 metros; ao lado, escaladores sobem o domo liso do Insubong. Uma muralha erguida em 1711 como refúgio real acompanha as cristas, e uns cem templos e eremitérios ocupam os vales. O trecho final é de rocha nua e íngreme, então use calçado aderente. Para algo mais leve, siga a trilha Dulle-gil, que contorna o sopé.
  vi:
    name: Vườn quốc gia Bukhansan
    description: Hiếm có vườn quốc gia nào đến được bằng tàu điện ngầm và xe buýt nội đô. Trong các đỉnh granit phía bắc Seoul, cao nhất là Baegundae, khoảng 836 mét, còn vách Insubong nhẵn bóng bên cạnh luôn có người leo đá. Dọc sống núi là tường thành xây năm 1711 làm nơi lánh nạn cho vua, và chừng một trăm chùa, am nằm trong các thung lũng. Đoạn gần đỉnh là đá trần dốc đứng, nên hãy mang giày bám tốt. Nếu muốn nhẹ nhàng hơn, hãy chọn đường mòn Dulle-gil vòng quanh chân núi.
  th:
    name: อุทยานแห่งชาติพูคันซาน
    description: มีอุทยานแห่งชาติไม่กี่แห่งที่ไปถึงได้ด้วยรถไฟใต้ดินและรถเมล์ ในบรรดายอดเขาหินแกรนิตทางเหนือของโซล แพกุนแดสูงที่สุดราว 836 เมตร ส่วนยอดอินซูบงที่เรียบเกลี้ยงอยู่ข้างกันเป็นที่ของนักปีนผา ตามสันเขามีกำแพงป้อมที่สร้างใน ค.ศ. 1711 เพื่อเป็นที่ลี้ภัยของกษัตริย์ และในหุบเขามีวัดกับอาศรมราวร้อยแห่ง ทางช่วงใกล้ยอดเป็นหินชัน ควรสวมรองเท้าที่เกาะพื้นดี หากอยากเดินสบาย ให้เลือกเส้นทางทุลเลกิลรอบเชิงเขา
  id:
    name: Taman Nasional Bukhansan
    description: Hanya sedikit taman nasional yang dapat dicapai dengan kereta bawah tanah dan bus kota. Di antara puncak granit di utara Seoul, yang tertinggi adalah Baegundae, sekitar 836 meter, sementara pemanjat tebing merayapi kubah licin Insubong di sebelahnya. Tembok benteng yang dibangun pada 1711 sebagai tempat pengungsian raja menyusuri punggung gunung, dan sekitar seratus kuil serta pertapaan mengisi lembahnya. Jalur puncak berupa batu terjal, jadi kenakan sepatu antiselip. Untuk jalan santai, pilih jalur Dulle-gil yang mengitari kaki gunung.
