id: tour-2485128
region: gyeongbuk
lat: 35.840154
lng: 129.213294
address: 경상북도 경주시 황남동
importance: 3
startDate: '2026-04-03'
endDate: '2026-04-05'
texts:
  ko:
    name: 경주 대릉원돌담길 축제
    description: 신라의 거대한 고분을 둘러싼 대릉원 돌담 위로 벚꽃 가지가 드리웁니다. 축제 동안에는 담장 옆 도로에 차가 다니지 않아, 길 한가운데를 걸으며 공연과 체험, 먹거리를 즐길 수 있습니다. 꽃 너머로 보이는 둥근 능선은 경주다운 봄 풍경입니다. 첨성대와 황리단길도 걸어서 갈 만한 거리입니다.
  en:
    name: Gyeongju Daereungwon Stone Wall Road Festival
    description: Cherry branches lean over the stone wall that encloses Daereungwon and its great Silla burial mounds. The road alongside closes to traffic, so you can stroll down the middle among performances, activities and food stalls. Rounded tombs seen through blossom are the signature of spring in Gyeongju. Cheomseongdae Observatory and Hwangnidan-gil Street are both within walking distance.
  ja:
    name: 慶州大陵苑石垣道祭り
    description: 新羅の巨大な古墳を囲む大陵苑の石垣に、桜の枝が差しかかります。期間中は塀沿いの道が車両通行止めになり、道の真ん中を歩きながら公演や体験、屋台の味を楽しめます。花越しに見える丸い墳丘は、慶州らしい春の眺めです。瞻星台やファンリダンギルへも歩いて行けます。
  zh-Hans:
    name: 庆州大陵苑石墙路樱花节
    description: 大陵苑的石墙环抱着新罗的巨大古坟，樱花枝条就垂在墙头。节日期间墙边道路禁止车辆通行，可以走在路中央看演出、参加体验、品尝小吃。隔着花枝望见浑圆的坟丘，正是庆州特有的春景。瞻星台和皇理团路也都步行可达。
  es:
    name: Festival del Camino del Muro de Daereungwon de Gyeongju
    description: Los cerezos se inclinan sobre el muro de piedra que rodea Daereungwon y sus grandes túmulos de Silla. La calle contigua se cierra al tráfico y permite pasear entre actuaciones, talleres y puestos de comida. Las tumbas redondeadas tras las flores son la estampa primaveral de Gyeongju. El observatorio Cheomseongdae y la calle Hwangnidan-gil quedan a un paseo.
  pt:
    name: Festival do Caminho do Muro de Daereungwon de Gyeongju
    description: As cerejeiras se debruçam sobre o muro de pedra que cerca Daereungwon e seus grandes túmulos de Silla. A rua ao lado fecha para os carros, e o público passeia entre apresentações, oficinas e barracas de comida. Os montes arredondados atrás das flores são o retrato da primavera em Gyeongju. Dá para ir a pé ao observatório Cheomseongdae e à rua Hwangnidan-gil.
  vi:
    name: Lễ hội đường tường đá Daereungwon Gyeongju
    description: Cành anh đào rủ trên bức tường đá bao quanh Daereungwon và những gò mộ lớn thời Silla. Con đường sát tường cấm xe trong dịp hội, nên bạn có thể thong thả xem biểu diễn, dự trải nghiệm và ăn quà vặt. Gò mộ tròn thấp thoáng sau hoa là cảnh xuân đặc trưng của Gyeongju. Từ đây đi bộ được tới đài Cheomseongdae và phố Hwangnidan-gil.
  th:
    name: เทศกาลถนนกำแพงหินแทรึงวอนแห่งคยองจู
    description: กิ่งซากุระโน้มลงเหนือกำแพงหินที่ล้อมแทรึงวอนและเนินสุสานใหญ่สมัยชิลลา ช่วงงานถนนเลียบกำแพงจะปิดการจราจร จึงเดินกลางถนนชมการแสดง ร่วมกิจกรรม และชิมอาหารได้ เนินสุสานกลมมนหลังม่านดอกไม้คือภาพฤดูใบไม้ผลิของคยองจู หอดูดาวชอมซองแดและถนนฮวังนีดันกิลก็อยู่ในระยะเดินถึง
  id:
    name: Festival Jalan Tembok Batu Daereungwon Gyeongju
    description: Dahan sakura menjuntai di atas tembok batu yang mengelilingi Daereungwon dan gundukan makam besar Silla. Jalan di sisinya ditutup bagi kendaraan, sehingga Anda bebas berjalan di antara pertunjukan, lokakarya, dan kedai makanan. Makam bulat di balik bunga adalah pemandangan khas musim semi Gyeongju. Observatorium Cheomseongdae dan Jalan Hwangnidan-gil dapat dicapai dengan berjalan kaki.
