id: tour-128578
region: jeonnam
lat: 35.277531
lng: 127.30828
address: 전남 곡성군 오곡면 기차마을로 232
importance: 2
category: culture
placeType: theme-park
isTop100: true
texts:
  ko:
    name: 섬진강기차마을
    description: 전라선 철길이 곧게 펴지면서 옛 곡성역과 강가의 굽은 선로는 쓸모를 잃었습니다. 곡성군은 이를 걷어 내는 대신 기차 공원으로 되살렸습니다. 1930년대에 지은 박공지붕 역사를 지나 승강장에 서면, 옛 증기기관차의 모습을 본뜬 열차가 섬진강을 따라 가정역까지 10킬로미터를 천천히 오갑니다. 페달을 밟아 선로를 달리는 레일바이크도 있습니다. 역 곁의 넓은 장미 정원은 5월에 가장 화려하니, 열차를 기다리는 동안 둘러보시기 바랍니다.
  en:
    name: Seomjingang Train Village
    description: When the Jeolla railway line was straightened, old Gokseong Station and its winding riverside track lost their purpose. Instead of tearing them up, the county turned them into a railway park. Walk through the gabled 1930s station to the platform, where a train styled after the old steam engines makes a slow ten-kilometre run along the Seomjin River to Gajeong and back. You can also pedal a rail bike. While you wait, explore the large rose garden, at its fullest in May.
  ja:
    name: 蟾津江汽車村
    description: 全羅線の線路がまっすぐに付け替えられると、旧谷城駅と川沿いの曲がりくねった線路は役目を失いました。地元はそれを撤去せず、鉄道公園としてよみがえらせました。1930年代の切妻屋根の駅舎を抜けてホームに立つと、昔の蒸気機関車を模した列車が、蟾津江に沿って柯亭駅までの10キロメートルをゆっくり往復しています。ペダルをこいで線路を走るレールバイクもあります。列車を待つ間は、5月に見頃を迎える広いバラ園をご覧ください。
  zh-Hans:
    name: 蟾津江火车村
    description: 全罗线铁路裁弯取直后，旧谷城站和江边蜿蜒的铁轨失去了用处。当地没有将它们拆除，而是改建成一座铁路公园。穿过建于20世纪30年代的人字顶站房来到站台，仿照老式蒸汽机车打造的列车会沿蟾津江缓缓行驶十公里，到柯亭站再折返。您也可以踩着踏板体验铁轨自行车。候车时不妨逛逛旁边的大片玫瑰园，五月是花开最盛的时候。
  es:
    name: Aldea del Tren de Seomjingang
    description: Cuando se rectificó la línea ferroviaria de Jeolla, la vieja estación de Gokseong y su sinuosa vía ribereña perdieron su función. En vez de desmantelarlas, la comarca las convirtió en un parque ferroviario. Cruce la estación de los años treinta, con tejado a dos aguas, hasta el andén, donde un tren que imita a los de vapor recorre despacio diez kilómetros junto al río Seomjin hasta Gajeong y regresa. También puede pedalear en una bicicleta sobre raíles. Mientras espera, pasee por la gran rosaleda, en su apogeo en mayo.
  pt:
    name: Vila do Trem de Seomjingang
    description: Quando a ferrovia de Jeolla foi retificada, a velha estação de Gokseong e seus trilhos sinuosos à beira do rio perderam a função. Em vez de removê-los, o município os transformou em parque ferroviário. Atravesse a estação dos anos 1930, com telhado de duas águas, até a plataforma, onde um trem inspirado nas marias-fumaça percorre devagar dez quilômetros pelo rio Seomjin até Gajeong e volta. Também dá para pedalar uma bicicleta sobre trilhos. Enquanto espera, passeie pelo grande roseiral, no auge em maio.
  vi:
    name: Làng tàu hỏa Seomjingang
    description: Khi tuyến đường sắt Jeolla được nắn thẳng, ga Gokseong cũ và đoạn ray uốn lượn ven sông không còn được dùng. Thay vì tháo dỡ, huyện biến chúng thành công viên đường sắt. Hãy đi qua nhà ga mái dốc từ thập niên 1930 ra sân ga, nơi đoàn tàu mô phỏng đầu máy hơi nước chạy chậm mười kilômét dọc sông Seomjin tới Gajeong rồi quay về. Bạn cũng có thể đạp xe trên đường ray. Trong lúc chờ tàu, hãy dạo vườn hồng rộng lớn, nở rộ nhất vào tháng năm.
  th:
    name: หมู่บ้านรถไฟซอมจินกัง
    description: เมื่อทางรถไฟสายชอลลาถูกปรับให้ตรง สถานีคกซองเก่าและรางคดเคี้ยวริมแม่น้ำก็หมดหน้าที่ แทนที่จะรื้อทิ้ง ท้องถิ่นกลับเปลี่ยนให้เป็นสวนรถไฟ เดินผ่านอาคารสถานีหลังคาจั่วจากทศวรรษ 1930 ไปยังชานชาลา จะพบขบวนที่จำลองแบบรถจักรไอน้ำ แล่นช้า ๆ เลียบแม่น้ำซอมจินสิบกิโลเมตรไปถึงสถานีคาจองแล้ววิ่งกลับ และยังมีจักรยานรางให้ปั่นด้วย ระหว่างรอรถลองเดินชมสวนกุหลาบขนาดใหญ่ซึ่งบานสะพรั่งที่สุดในเดือนพฤษภาคม
  id:
    name: Desa Kereta Seomjingang
    description: Ketika jalur kereta Jeolla diluruskan, Stasiun Gokseong lama dan rel berkeloknya di tepi sungai tak lagi terpakai. Alih-alih membongkarnya, pemerintah daerah menjadikannya taman kereta api. Lewati stasiun beratap pelana dari tahun 1930-an menuju peron, tempat kereta bergaya lokomotif uap melaju pelan sepuluh kilometer menyusuri Sungai Seomjin ke Gajeong lalu kembali. Anda juga dapat mengayuh sepeda rel. Sambil menunggu, jelajahi kebun mawar yang luas, yang paling semarak pada bulan Mei.
