id: tour-2492348
region: seoul
lat: 37.512525
lng: 127.102322
address: 서울특별시 송파구 올림픽로 300
importance: 3
category: culture
placeType: viewpoint
isTop100: true
texts:
  ko:
    name: 롯데월드타워 서울스카이
    description: 높이 555미터인 롯데월드타워는 한국에서 가장 높은 건물로, 위로 갈수록 가늘어지는 모양은 도자기와 붓의 곡선에서 따왔습니다. 이층 엘리베이터를 타면 약 1분 만에 117층부터 123층까지 이어지는 전망대에 닿습니다. 지상 478미터의 유리 바닥에 서면 발밑으로 자동차가 점처럼 지나가고, 120층 야외 테라스에서는 바람을 직접 맞을 수 있습니다. 굽이치는 한강을 눈으로 따라가다 보면 이 큰 도시가 산으로 둘러싸여 있음을 알게 됩니다.
  en:
    name: Seoul Sky at Lotte World Tower
    description: At 555 metres, Lotte World Tower is Korea's tallest building, its tapering shape inspired by porcelain and the calligraphy brush. A double-deck elevator takes about a minute to reach the observatory, which fills floors 117 to 123. Step onto the glass floor, 478 metres up, and cars pass like dots beneath your shoes. On the 120th floor, an open terrace lets you feel the wind. Trace the bends of the Han River and you will see how mountains enclose this enormous city.
  ja:
    name: ロッテワールドタワー ソウルスカイ
    description: 高さ555メートルのロッテワールドタワーは韓国で最も高い建物で、上へ細くなる姿は陶磁器と筆の曲線から着想を得ています。二階建てのエレベーターに乗れば、約1分で117階から123階に広がる展望台に着きます。地上478メートルのガラスの床に立つと、足元を車が点のように行き交い、120階の屋外テラスでは風をじかに感じられます。蛇行する漢江を目で追ううちに、この大都市が山に囲まれていることに気づくはずです。
  zh-Hans:
    name: 乐天世界塔首尔天空观景台
    description: 乐天世界塔高555米，是韩国最高的建筑，向上渐细的造型取自瓷器和毛笔的曲线。乘坐双层电梯，约一分钟就能到达位于117层至123层的观景台。站上离地478米的玻璃地板，脚下的汽车小得像一个个圆点；在120层的露天平台，还能亲身感受高空的风。顺着蜿蜒的汉江望去，就会发现这座庞大的城市原来被群山环抱。
  es:
    name: Seoul Sky en la Torre Lotte World
    description: Con 555 metros, la Torre Lotte World es el edificio más alto de Corea, y su silueta afilada se inspira en la porcelana y el pincel de caligrafía. Un ascensor de dos pisos tarda cerca de un minuto en llegar al mirador, entre las plantas 117 y 123. Sobre el suelo de cristal, a 478 metros, los coches pasan como puntos bajo sus pies. En la planta 120, una terraza abierta permite sentir el viento. Siga las curvas del río Han y verá cómo las montañas rodean esta enorme ciudad.
  pt:
    name: Seoul Sky na Lotte World Tower
    description: Com 555 metros, a Lotte World Tower é o edifício mais alto da Coreia, e sua silhueta afilada se inspira na porcelana e no pincel de caligrafia. Um elevador de dois andares leva cerca de um minuto até o mirante, que vai do piso 117 ao 123. No chão de vidro, a 478 metros, os carros passam como pontos sob seus pés. No piso 120, um terraço aberto deixa sentir o vento. Acompanhe as curvas do rio Han e veja como as montanhas cercam esta cidade enorme.
  vi:
    name: Đài quan sát Seoul Sky
    description: Cao 555 mét, tháp Lotte World là tòa nhà cao nhất Hàn Quốc, với dáng thon dần lấy cảm hứng từ đồ sứ và cây bút lông. Thang máy hai tầng mất khoảng một phút để lên đài quan sát, trải từ tầng 117 đến 123. Bước lên sàn kính ở độ cao 478 mét, bạn thấy xe cộ lướt qua như những chấm nhỏ dưới chân. Ở tầng 120, sân hiên ngoài trời cho bạn cảm nhận gió trên cao. Dõi theo những khúc quanh của sông Hàn, bạn sẽ thấy núi non bao bọc thành phố khổng lồ này.
  th:
    name: จุดชมวิวโซลสกาย
    description: ล็อตเต้เวิลด์ทาวเวอร์สูง 555 เมตร เป็นอาคารสูงที่สุดในเกาหลี รูปทรงเรียวได้แรงบันดาลใจจากเครื่องเคลือบและพู่กัน ลิฟต์สองชั้นใช้เวลาราวหนึ่งนาทีขึ้นสู่จุดชมวิวบนชั้น 117 ถึง 123 เมื่อยืนบนพื้นกระจกที่ความสูง 478 เมตร จะเห็นรถแล่นเป็นจุดเล็ก ๆ ใต้ฝ่าเท้า ส่วนชั้น 120 มีระเบียงกลางแจ้งให้สัมผัสลม ลองไล่สายตาตามคุ้งแม่น้ำฮัน แล้วจะเห็นว่าเมืองมหึมานี้มีภูเขาโอบล้อมอยู่
  id:
    name: Seoul Sky di Menara Lotte World
    description: Dengan tinggi 555 meter, Menara Lotte World adalah gedung tertinggi di Korea, dan bentuknya yang meruncing terinspirasi porselen serta kuas kaligrafi. Lift dua tingkat memerlukan sekitar satu menit untuk mencapai dek pandang di lantai 117 hingga 123. Berdirilah di lantai kaca setinggi 478 meter, dan mobil melintas bagai titik di bawah kaki. Di lantai 120, teras terbuka memungkinkan Anda merasakan angin. Telusuri kelokan Sungai Han, dan tampaklah pegunungan yang mengepung kota raksasa ini.
