id: tour-523079
region: gyeongnam
lat: 35.149423
lng: 128.659655
address: 경상남도 창원시 진해구 통신동
importance: 3
startDate: '2026-03-27'
endDate: '2026-04-05'
texts:
  ko:
    name: 진해군항제
    description: 벚꽃이 피면 군항 도시 진해는 온통 연분홍빛이 됩니다. 1952년 이순신 장군의 동상을 세우고 올린 추모제가 한국에서 가장 이름난 벚꽃 축제로 자랐습니다. 여좌천에서는 꽃가지가 물길을 지붕처럼 덮고, 경화역에서는 옛 철길 위로 꽃잎이 날립니다. 길이 많이 막히니 아침 일찍 도착하시기 바랍니다.
  en:
    name: Jinhae Gunhangje Cherry Blossom Festival
    description: When the cherry trees flower, the naval port of Jinhae turns pale pink. Korea's best-known blossom festival grew from a memorial rite at a statue of Admiral Yi Sun-sin, raised in 1952. Branches form a roof over Yeojwacheon Stream, and petals drift across the old tracks at Gyeonghwa Station. Roads fill quickly, so arrive early in the morning.
  ja:
    name: 鎮海軍港祭
    description: 桜が咲くと、軍港の町、鎮海は薄紅色に染まります。1952年に建てた李舜臣将軍の銅像の前での追悼祭が、韓国で最も有名な桜祭りに育ちました。余佐川では枝が屋根のように水路を覆い、慶和駅では古い線路に花びらが舞います。道が混むので、朝早めにお越しください。
  zh-Hans:
    name: 镇海军港樱花节
    description: 樱花一开，军港城市镇海便染成一片淡粉。1952年，人们立起李舜臣将军铜像并举行追思祭，由此发展出韩国最有名的樱花节。余佐川上花枝如屋顶般遮住水道，庆和站的旧铁轨上落英纷飞。道路容易拥堵，建议清早抵达。
  es:
    name: Festival de los Cerezos Gunhangje de Jinhae
    description: Cuando florecen los cerezos, el puerto naval de Jinhae se tiñe de rosa pálido. La fiesta de los cerezos más conocida de Corea nació de un homenaje ante la estatua del almirante Yi Sun-sin, erigida en 1952. Las ramas techan el arroyo Yeojwacheon y los pétalos vuelan sobre las viejas vías de la estación Gyeonghwa. Llegue temprano para evitar los atascos.
  pt:
    name: Festival das Cerejeiras Gunhangje de Jinhae
    description: Quando as cerejeiras florescem, o porto naval de Jinhae fica rosa-claro. A festa das cerejeiras mais conhecida da Coreia nasceu de uma homenagem diante da estátua do almirante Yi Sun-sin, erguida em 1952. Os galhos cobrem o riacho Yeojwacheon como um teto, e as pétalas voam sobre os velhos trilhos da estação Gyeonghwa. Chegue cedo para escapar do trânsito.
  vi:
    name: Lễ hội hoa anh đào Gunhangje Jinhae
    description: Khi anh đào nở, quân cảng Jinhae nhuộm một màu hồng phấn. Lễ hội anh đào nổi tiếng nhất Hàn Quốc khởi nguồn từ lễ tưởng niệm trước tượng đô đốc Yi Sun-sin dựng năm 1952. Cành hoa đan thành mái trên suối Yeojwacheon, cánh hoa bay qua đường ray cũ ở ga Gyeonghwa. Đường rất dễ tắc, bạn nên đến từ sáng sớm.
  th:
    name: เทศกาลซากุระชินแฮกุนฮังเจ
    description: เมื่อซากุระบาน เมืองฐานทัพเรือชินแฮจะกลายเป็นสีชมพูอ่อนทั้งเมือง เทศกาลซากุระที่โด่งดังที่สุดของเกาหลีเริ่มจากพิธีรำลึกหน้ารูปปั้นแม่ทัพอีซุนชินซึ่งสร้างใน ค.ศ. 1952 กิ่งไม้โน้มคลุมลำธารยอจวาชอนราวหลังคา ส่วนที่สถานีคยองฮวา กลีบดอกปลิวเหนือรางรถไฟเก่า ช่วงงานรถติดมาก จึงควรมาถึงแต่เช้า
  id:
    name: Festival Sakura Gunhangje Jinhae
    description: Saat sakura mekar, kota pangkalan angkatan laut Jinhae berubah merah muda. Festival sakura paling terkenal di Korea ini berawal dari upacara peringatan di depan patung Laksamana Yi Sun-sin yang didirikan pada 1952. Dahan berbunga memayungi Kali Yeojwacheon, dan kelopak beterbangan di atas rel tua Stasiun Gyeonghwa. Jalan cepat macet, jadi datanglah pagi-pagi.
