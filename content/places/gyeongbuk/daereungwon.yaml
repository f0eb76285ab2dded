id: tour-1492402
region: gyeongbuk
lat: 35.8382
lng: 129.2128
address: 경상북도 경주시 황남동
importance: 3
category: history
placeType: tomb
designation: historic-site
era: silla
worldHeritageId: 976
isTop100: true
texts:
  ko:
    name: 대릉원
    description: 경주 한복판에 솟은 이 푸른 언덕들은 1,500년쯤 전 신라의 왕과 왕비, 귀족이 묻힌 무덤입니다. 나무로 짠 방 위에 냇돌을 쌓고 흙을 덮은 구조라 도굴이 매우 어려웠고, 덕분에 금관이 고스란히 남았습니다. 주인이 누구인지는 대부분 알 수 없습니다. 1973년에 발굴한 천마총은 하늘을 나는 흰 말 그림이 나와 붙은 이름으로, 안에 들어가 단면을 볼 수 있습니다. 봉우리 둘이 이어진 가장 큰 무덤은 부부가 잠든 황남대총입니다.
  en:
    name: Daereungwon Tomb Complex
    description: These green hills in the middle of Gyeongju cover Silla kings, queens and nobles buried some 1,500 years ago. Each wooden chamber was heaped with river stones and then earth, which defeated grave robbers and left gold crowns undisturbed. Most of the occupants remain unknown. Step inside Cheonmachong, excavated in 1973 and named for a painting of a flying white horse, to see a mound in cross section. The largest tomb, with two joined humps, is Hwangnamdaechong, the grave of a royal couple.
  ja:
    name: 大陵苑
    description: 慶州の中心に連なる緑の丘は、約1500年前の新羅の王や王妃、貴族の墓です。木の部屋の上に川石を積み、土をかぶせた構造のため盗掘が難しく、金冠がそのまま残りました。葬られた人の名は、ほとんど分かっていません。1973年に発掘された天馬塚は、空を駆ける白馬の絵が出たことが名の由来で、中に入って墳丘の断面を見られます。二つの山がつながった最大の墓は、王族の夫婦が眠る皇南大塚です。
  zh-Hans:
    name: 大陵苑
    description: 庆州市中心的这些绿色山丘，是约1500年前新罗国王、王妃和贵族的陵墓。木椁上先堆河石，再覆封土，盗墓者难以下手，金冠因此完好地留存下来。多数墓主的身份至今不明。1973年发掘的天马冢因出土白色飞马图而得名，可以入内观看坟丘的剖面。两座圆丘相连、规模最大的那一座是皇南大冢，里面安葬着一对王室夫妇。
  es:
    name: Tumbas de Daereungwon
    description: Estas colinas verdes en pleno Gyeongju cubren a reyes, reinas y nobles de Silla enterrados hace unos 1500 años. Sobre cada cámara de madera se amontonaron cantos rodados y tierra, lo que frustró a los saqueadores y dejó intactas las coronas de oro. Casi todos los ocupantes son desconocidos. Entre en Cheonmachong, excavada en 1973 y llamada así por la pintura de un caballo blanco volador, para ver un túmulo en sección. La mayor, de dos jorobas, es Hwangnamdaechong, sepultura de una pareja real.
  pt:
    name: Túmulos de Daereungwon
    description: Estas colinas verdes no centro de Gyeongju cobrem reis, rainhas e nobres de Silla sepultados há cerca de 1.500 anos. Sobre cada câmara de madeira foram amontoados seixos de rio e terra, o que frustrou os saqueadores e deixou intactas as coroas de ouro. Quase todos os ocupantes são desconhecidos. Entre no Cheonmachong, escavado em 1973 e batizado pela pintura de um cavalo branco voador, para ver um túmulo em corte. O maior, de duas corcovas, é o Hwangnamdaechong, sepultura de um casal real.
  vi:
    name: Quần thể lăng mộ Daereungwon
    description: Những ngọn đồi xanh giữa lòng Gyeongju là mộ của vua, vương hậu và quý tộc Silla cách đây khoảng 1.500 năm. Trên mỗi quách gỗ, người xưa chất đá cuội rồi đắp đất, khiến kẻ trộm mộ bó tay và vương miện vàng còn nguyên vẹn. Phần lớn chủ nhân vẫn chưa rõ là ai. Bạn có thể vào xem mặt cắt của mộ Cheonmachong, khai quật năm 1973 và mang tên bức vẽ ngựa trắng bay. Ngôi mộ lớn nhất, gồm hai gò nối liền, là Hwangnamdaechong, nơi an nghỉ của một đôi vợ chồng vương thất.
  th:
    name: กลุ่มสุสานแทรึงวอน
    description: เนินหญ้าเขียวกลางเมืองคยองจูเหล่านี้คือสุสานของกษัตริย์ ราชินี และขุนนางชิลลาเมื่อราว 1,500 ปีก่อน ห้องไม้แต่ละห้องถูกทับด้วยหินแม่น้ำแล้วกลบดิน โจรจึงขุดได้ยาก และมงกุฎทองคำยังอยู่ครบ ส่วนใหญ่ยังไม่ทราบว่าใครเป็นเจ้าของสุสาน ลองเข้าไปดูภาพตัดของเนินในชอนมาชง ซึ่งขุดค้นเมื่อ ค.ศ. 1973 และได้ชื่อจากภาพม้าขาวเหินฟ้า ส่วนสุสานใหญ่ที่สุดที่มีสองเนินติดกันคือฮวังนัมแดชง ที่ฝังพระศพของคู่สมรสในราชวงศ์
  id:
    name: Kompleks Makam Daereungwon
    description: Bukit-bukit hijau di tengah Gyeongju ini menaungi raja, ratu, dan bangsawan Silla yang dimakamkan sekitar 1.500 tahun lalu. Setiap bilik kayu ditimbun batu kali lalu tanah, sehingga penjarah gagal masuk dan mahkota emas tetap utuh. Sebagian besar penghuninya belum diketahui. Masuklah ke Cheonmachong, yang digali pada 1973 dan dinamai menurut lukisan kuda putih terbang, untuk melihat penampang gundukan. Makam terbesar, dengan dua punuk menyatu, adalah Hwangnamdaechong, peristirahatan sepasang suami istri kerajaan.
