id: tour-2599899
region: daegu
lat: 35.870214
lng: 128.594085
address: 대구광역시 중구 동성로2길 27
importance: 3
category: culture
placeType: street
isTop100: true
texts:
  ko:
    name: 동성로
    description: 대구 사람이 시내에서 보자고 하면 대개 동성로를 말합니다. 이름 그대로 동쪽 성벽이 있던 길로, 20세기 초에 대구읍성을 허문 자리에 났습니다. 지금은 대구역에서 남쪽으로 옷 가게와 카페, 영화관이 이어지는 보행자 거리이고, 저녁이면 야외무대 주변에 거리 공연이 펼쳐집니다. 길 한가운데 길게 깔린 돌은 사라진 성벽의 자리를 표시합니다. 출출해지면 서쪽의 서문시장으로 가서 대구의 별미인 납작만두를 맛보십시오.
  en:
    name: Dongseongno Street
    description: When people in Daegu say they will meet downtown, they usually mean Dongseongno. The name means East Wall Road, because it replaced the eastern rampart of the town fortress, demolished early in the twentieth century. Today it is a pedestrian street of clothing shops, cafes and cinemas running south from Daegu Station, with buskers around the outdoor stage in the evening. A band of stones down the middle marks the vanished wall. When hunger strikes, head west to Seomun Market for Daegu's flat dumplings.
  ja:
    name: 東城路
    description: 大邱の人が「街で会おう」と言えば、たいてい東城路のことです。名前のとおり東の城壁があった道で、20世紀初めに大邱邑城を取り壊した跡に造られました。今は大邱駅から南へ洋服店やカフェ、映画館が続く歩行者通りで、夕方には野外ステージの周りで路上ライブが始まります。道の中央に帯状に敷かれた石は、消えた城壁の位置を示しています。小腹がすいたら西の西門市場へ足を延ばし、大邱名物の平たい餃子を味わってください。
  zh-Hans:
    name: 东城路
    description: 大邱人说“市里见”，多半指的就是东城路。路如其名，这里原是大邱邑城的东城墙，20世纪初城墙拆除之后，改建为街道。如今它是一条从大邱站向南延伸的步行街，服装店、咖啡馆和电影院一家挨着一家，傍晚露天舞台周围常有街头表演。路中央那条石带，标出了消失的城墙所在。逛饿了，可以往西去西门市场，尝尝大邱特有的扁饺子。
  es:
    name: Calle Dongseongno
    description: Cuando en Daegu alguien propone quedar en el centro, suele referirse a Dongseongno. El nombre significa calle de la Muralla Este, porque ocupa el lugar del muro oriental de la ciudad, derribado a principios del siglo veinte. Hoy es una vía peatonal de tiendas de ropa, cafés y cines que baja desde la estación de Daegu, con músicos junto al escenario al anochecer. Una franja de piedras marca la muralla desaparecida. Si tiene hambre, vaya al oeste, al mercado Seomun, y pruebe las empanadillas planas de Daegu.
  pt:
    name: Rua Dongseongno
    description: Quando alguém em Daegu marca um encontro no centro, quase sempre fala da Dongseongno. O nome significa Rua da Muralha Leste, pois ela ocupa o lugar do muro oriental da cidade, demolido no início do século vinte. Hoje é um calçadão de lojas de roupas, cafés e cinemas que desce da estação de Daegu, com músicos junto ao palco ao anoitecer. Uma faixa de pedras marca a muralha desaparecida. Quando bater a fome, siga para oeste até o Mercado Seomun e prove os pasteizinhos achatados de Daegu.
  vi:
    name: Phố Dongseongno
    description: Khi người Daegu hẹn nhau ở trung tâm, họ thường nói đến Dongseongno. Tên phố nghĩa là đường Thành Đông, vì nó nằm trên nền tường phía đông của tòa thành bị phá dỡ đầu thế kỷ 20. Nay đây là phố đi bộ chạy từ ga Daegu xuống phía nam, san sát tiệm quần áo, quán cà phê, rạp phim, và tối đến có nghệ sĩ đường phố quanh sân khấu ngoài trời. Dải đá giữa đường đánh dấu bức tường đã mất. Khi đói, hãy sang chợ Seomun ở phía tây để thử bánh xếp dẹt của Daegu.
  th:
    name: ถนนทงซองโน
    description: เวลาคนแทกูนัดเจอกันในเมือง มักหมายถึงทงซองโน ชื่อนี้แปลว่าถนนกำแพงตะวันออก เพราะตัดขึ้นแทนแนวกำแพงเมืองด้านตะวันออกที่ถูกรื้อเมื่อต้นศตวรรษที่ 20 ปัจจุบันเป็นถนนคนเดินทอดลงใต้จากสถานีแทกู เรียงรายด้วยร้านเสื้อผ้า คาเฟ่ และโรงภาพยนตร์ ยามเย็นมีนักดนตรีเปิดหมวกรอบเวทีกลางแจ้ง แถบหินกลางถนนบอกตำแหน่งกำแพงที่หายไป เมื่อเริ่มหิว ลองไปตลาดซอมุนทางตะวันตกเพื่อชิมเกี๊ยวแบนของขึ้นชื่อเมืองแทกู
  id:
    name: Jalan Dongseongno
    description: Jika warga Daegu berjanji bertemu di pusat kota, biasanya maksudnya Dongseongno. Namanya berarti Jalan Tembok Timur, karena menggantikan tembok timur benteng kota yang dibongkar pada awal abad kedua puluh. Kini jalan khusus pejalan kaki ini membentang ke selatan dari Stasiun Daegu, penuh toko pakaian, kafe, dan bioskop, dengan musisi jalanan di sekitar panggung pada malam hari. Jalur batu di tengahnya menandai tembok yang hilang. Saat lapar, pergilah ke Pasar Seomun di barat untuk mencicipi pangsit pipih khas Daegu.
