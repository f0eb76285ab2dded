id: tour-128757
region: gangwon
lat: 37.69136
lng: 129.032575
address: 강원특별자치도 강릉시 강동면 정동역길 17
importance: 3
category: nature
placeType: beach
petPolicy: partial
texts:
  ko:
    name: 정동진해변
    description: 정동진은 서울 광화문에서 정동쪽에 있는 나루라는 뜻입니다. 기차에서 내리면 승강장 바로 앞이 모래밭일 만큼 철길이 바다에 붙어 있습니다. 조용하던 탄광 마을은 1995년 드라마 모래시계에 나온 뒤 해돋이 열차가 다니면서 전국에서 찾는 일출 명소가 되었습니다. 해변을 따라 남쪽으로 걸으면 모래가 다 떨어지는 데 꼬박 한 해가 걸리는 커다란 모래시계가 있습니다. 그 너머 절벽 위에 올라앉은 배는 호텔입니다.
  en:
    name: Jeongdongjin Beach
    description: The name means the landing due east, as reckoned from Gwanghwamun Gate in Seoul. The railway runs so close to the water that the station platform ends almost on the sand. Once a quiet coal village, Jeongdongjin appeared in the 1995 television drama Sandglass, and sunrise trains soon brought visitors from all over Korea. Walk south along the beach to find a giant hourglass that takes a full year to empty. The ship perched on the cliff beyond it is a hotel.
  ja:
    name: 正東津海岸
    description: 正東津とは、ソウルの光化門から真東にある船着き場という意味です。列車を降りるとホームのすぐ前が砂浜というほど、線路が海に寄り添っています。静かな炭鉱の村は1995年のドラマ「砂時計」に登場し、日の出列車が走るようになって全国から人が集まる名所になりました。浜を南へ歩くと、砂が落ちきるのに丸一年かかる巨大な砂時計があります。その先の崖の上に載っている船はホテルです。
  zh-Hans:
    name: 正东津海滩
    description: 正东津的意思是位于首尔光化门正东方的渡口。铁路紧贴着大海，下了火车，站台前面就是沙滩。这里原是安静的煤矿村，1995年出现在电视剧《沙漏》中，随后日出观光列车又把全国各地的游客带了过来。沿海滩向南走，有一座巨大的沙漏，里面的沙子要整整一年才会漏完。更远处悬崖上的那艘轮船，其实是一家酒店。
  es:
    name: Playa de Jeongdongjin
    description: El nombre significa embarcadero situado justo al este, contando desde la puerta Gwanghwamun de Seúl. El tren pasa tan cerca del agua que el andén casi toca la arena. Este tranquilo pueblo carbonero apareció en 1995 en la serie El reloj de arena, y pronto los trenes del amanecer trajeron visitantes de toda Corea. Camine hacia el sur por la playa y encontrará un reloj de arena gigante que tarda un año entero en vaciarse. El barco encaramado al acantilado del fondo es un hotel.
  pt:
    name: Praia de Jeongdongjin
    description: O nome significa ancoradouro exatamente a leste, contando a partir do portão Gwanghwamun, em Seul. O trem passa tão perto da água que a plataforma quase toca a areia. Esta pacata vila carvoeira apareceu em 1995 na série Ampulheta, e logo os trens do nascer do sol trouxeram visitantes de toda a Coreia. Caminhe pela praia rumo ao sul e encontrará uma ampulheta gigante que leva um ano inteiro para esvaziar. O navio pousado no penhasco ao fundo é um hotel.
  vi:
    name: Bãi biển Jeongdongjin
    description: Tên Jeongdongjin nghĩa là bến nước ở chính đông, tính từ cổng Gwanghwamun của Seoul. Đường sắt chạy sát biển đến mức sân ga gần như chạm bãi cát. Ngôi làng mỏ than yên ắng này xuất hiện trong phim Đồng hồ cát năm 1995, rồi những chuyến tàu ngắm bình minh đưa khách từ khắp Hàn Quốc đến. Đi dọc bãi về phía nam, bạn sẽ gặp chiếc đồng hồ cát khổng lồ mất trọn một năm mới chảy hết. Con tàu nằm trên vách đá phía xa là một khách sạn.
  th:
    name: หาดช็องดงจิน
    description: ชื่อช็องดงจินหมายถึงท่าน้ำที่อยู่ตรงทิศตะวันออกเมื่อนับจากประตูควังฮวามุนในโซล ทางรถไฟเลียบทะเลใกล้จนชานชาลาแทบจรดผืนทราย หมู่บ้านเหมืองถ่านหินอันเงียบสงบนี้ปรากฏในละครเรื่องนาฬิกาทรายเมื่อ ค.ศ. 1995 จากนั้นรถไฟชมอาทิตย์ขึ้นก็พาผู้คนมาจากทั่วเกาหลี เดินเลียบหาดลงใต้จะพบนาฬิกาทรายยักษ์ที่ใช้เวลาหนึ่งปีเต็มกว่าทรายจะไหลหมด ส่วนเรือที่ตั้งอยู่บนหน้าผาถัดไปนั้นคือโรงแรม
  id:
    name: Pantai Jeongdongjin
    description: Namanya berarti dermaga tepat di timur, dihitung dari Gerbang Gwanghwamun di Seoul. Rel kereta begitu dekat dengan laut sehingga peron stasiun nyaris menyentuh pasir. Desa tambang batu bara yang sepi ini muncul dalam drama Sandglass pada 1995, lalu kereta matahari terbit membawa pengunjung dari seluruh Korea. Susuri pantai ke selatan untuk menemukan jam pasir raksasa yang baru habis setelah setahun penuh. Kapal yang bertengger di tebing di belakangnya adalah sebuah hotel.
