id: tour-264311
region: seoul
lat: 37.562152
lng: 126.984915
address: 서울특별시 중구 명동2가
importance: 3
category: culture
placeType: street
petPolicy: partial
texts:
  ko:
    name: 명동
    description: 화장품 가게와 백화점, 여러 나라 말로 쓴 간판이 1킬로미터 안팎의 거리에 빼곡한 서울의 대표 쇼핑가입니다. 한국전쟁 뒤에는 시인과 화가, 배우들이 다방에 모여들던 예술의 거리였고, 1930년대에 지은 명동예술극장에서는 지금도 연극이 오릅니다. 늦은 오후가 되면 길 한가운데에 노점이 늘어서 떡볶이와 계란빵, 꼬치구이를 팝니다. 오래된 칼국숫집은 옆 골목에서 찾아보십시오. 인파에 지치면 동쪽 언덕의 성당 마당이 좋은 쉼터가 됩니다.
  en:
    name: Myeongdong
    description: Cosmetics shops, department stores and signs in many languages crowd Seoul's best-known shopping district, about a kilometre from end to end. After the Korean War this was an artists' quarter, where poets, painters and actors met in tearooms, and the Myeongdong Theater, built in the 1930s, still stages plays. By late afternoon, stalls fill the street with spicy rice cakes, egg bread and grilled skewers. Try the side lanes for long-established noodle houses, and escape the crowds in the cathedral yard on the eastern hill.
  ja:
    name: 明洞
    description: 化粧品店やデパート、各国語の看板が1キロほどの通りにひしめく、ソウルを代表する繁華街です。朝鮮戦争の後は、詩人や画家、俳優が喫茶店に集う芸術の街で、1930年代に建てられた明洞芸術劇場では今も演劇が上演されています。夕方近くになると道の真ん中に屋台が並び、トッポッキや卵パン、串焼きを売り始めます。カルグクスの老舗は脇道で探してみてください。人混みに疲れたら、東の丘にある聖堂の庭でひと息つけます。
  zh-Hans:
    name: 明洞
    description: 化妆品店、百货公司和各种语言的招牌，挤满了这片长约一公里的街区，这里是首尔最有名的购物区。朝鲜战争之后，它曾是诗人、画家和演员在茶馆相聚的艺术街区，建于20世纪30年代的明洞艺术剧场至今仍上演话剧。傍晚前后，路中央摆满小吃摊，出售辣炒年糕、鸡蛋糕和烤串。老字号刀切面馆要到旁边的小巷里找。逛累了，可以去东边山坡上的教堂庭院避开人潮。
  es:
    name: Myeongdong
    description: Tiendas de cosméticos, grandes almacenes y letreros en muchos idiomas llenan el barrio comercial más conocido de Seúl, de un kilómetro de largo. Tras la guerra de Corea fue un barrio de artistas, con poetas, pintores y actores en sus salones de té, y el Teatro Myeongdong, de los años treinta, sigue en activo. Al caer la tarde, los puestos ofrecen pasteles de arroz picantes, pan de huevo y brochetas. Busque en los callejones las veteranas casas de fideos y huya del gentío en el patio de la catedral, al este.
  pt:
    name: Myeongdong
    description: Lojas de cosméticos, grandes magazines e letreiros em vários idiomas lotam o bairro comercial mais conhecido de Seul, com cerca de um quilômetro de extensão. Após a Guerra da Coreia, era um reduto de artistas, com poetas, pintores e atores nas casas de chá, e o Teatro Myeongdong, dos anos 1930, segue em atividade. No fim da tarde, barracas oferecem bolinhos de arroz picantes, pão de ovo e espetinhos. Procure nas travessas as tradicionais casas de macarrão e fuja da multidão no pátio da catedral, na colina a leste.
  vi:
    name: Phố Myeongdong
    description: Cửa hàng mỹ phẩm, trung tâm bách hóa và biển hiệu đủ thứ tiếng chen kín khu mua sắm nổi tiếng nhất Seoul, dài chừng một kilômét. Sau Chiến tranh Triều Tiên, đây là phố nghệ sĩ, nơi nhà thơ, họa sĩ và diễn viên gặp nhau trong các phòng trà, còn Nhà hát Myeongdong xây từ thập niên 1930 nay vẫn diễn kịch. Cuối chiều, các quầy hàng bày bánh gạo cay, bánh trứng và xiên nướng khắp lòng đường. Hãy vào ngõ tìm những quán mì lâu đời, và tránh đám đông ở sân nhà thờ trên ngọn đồi phía đông.
  th:
    name: ย่านมยองดง
    description: ร้านเครื่องสำอาง ห้างสรรพสินค้า และป้ายหลายภาษาเบียดกันอยู่ในย่านช้อปปิ้งที่โด่งดังที่สุดของโซล ซึ่งยาวราวหนึ่งกิโลเมตร หลังสงครามเกาหลี ที่นี่เป็นย่านศิลปินที่กวี จิตรกร และนักแสดงมาพบกันตามร้านน้ำชา โรงละครมยองดงจากทศวรรษ 1930 ก็ยังเปิดแสดงอยู่ พอบ่ายแก่ แผงลอยจะตั้งเต็มถนน ขายต็อกบกกี ขนมปังไข่ และของเสียบไม้ย่าง ลองเข้าซอยไปหาร้านบะหมี่เก่าแก่ และหลบฝูงชนไปพักที่ลานอาสนวิหารบนเนินด้านตะวันออก
  id:
    name: Myeongdong
    description: Toko kosmetik, toserba, dan papan nama dalam berbagai bahasa memadati kawasan belanja paling terkenal di Seoul ini, yang panjangnya sekitar satu kilometer. Seusai Perang Korea, ini kawasan seniman, tempat penyair, pelukis, dan aktor bertemu di kedai teh, dan Teater Myeongdong dari 1930-an masih mementaskan drama. Menjelang petang, lapak kue beras pedas, roti telur, dan sate memenuhi jalan. Carilah kedai mi legendaris di gang-gang samping, lalu menepilah dari keramaian di halaman katedral di bukit sebelah timur.
