id: tour-126397
region: jeonbuk
lat: 35.403321
lng: 127.379445
address: 전북특별자치도 남원시 요천로 1447
importance: 3
category: history
placeType: garden
designation: scenic-site
era: joseon
texts:
  ko:
    name: 광한루원
    description: 이 정원은 하늘나라를 땅 위에 옮겨 놓은 것입니다. 누각은 달의 궁전, 연못은 은하수, 세 섬은 신선이 사는 산을 뜻합니다. 1419년 황희가 처음 누각을 지었고, 지금의 건물은 전란 뒤인 17세기에 다시 세웠습니다. 아치 네 개의 돌다리 오작교는 견우와 직녀가 일 년에 한 번 만난다는 다리입니다. 한국인에게 이곳은 무엇보다 기생의 딸 춘향과 양반집 도령이 신분을 넘어 사랑을 시작한 춘향전의 무대입니다.
  en:
    name: Gwanghalluwon Garden
    description: This garden is a model of the heavens. Its pavilion stands for the palace of the moon, the pond for the Milky Way, and three islets for the mountains of the immortals. The statesman Hwang Hui first built here in 1419; today's pavilion is a seventeenth-century replacement after wartime fire. Cross four-arched Ojakgyo, the bridge where two star lovers meet once a year. Koreans know the garden above all from the tale of Chunhyang, a courtesan's daughter whose romance with a young nobleman began here.
  ja:
    name: 広寒楼苑
    description: この庭園は天上の世界を地上に写したものです。楼閣は月の宮殿、池は天の川、三つの島は仙人の住む山を表します。1419年に政治家の黄喜が初めて楼閣を建て、今の建物は戦火のあと17世紀に再建されました。四つのアーチを持つ石橋の烏鵲橋は、彦星と織姫が年に一度出会うという橋です。韓国の人々にとってここは何より、妓生の娘の春香と両班の若者が身分を越えて恋に落ちた『春香伝』の舞台です。
  zh-Hans:
    name: 广寒楼苑
    description: 这座园林把天界搬到了人间：楼阁是月宫，池塘是银河，三座小岛是神仙居住的仙山。1419年，名臣黄喜首次在此建楼，现在的楼阁是战火之后于17世纪重建的。有四个拱洞的石桥名叫乌鹊桥，象征牛郎织女一年一度相会的地方。对韩国人来说，这里首先是《春香传》的舞台，艺妓之女春香与贵族公子跨越身份的爱情，就是从这里开始的。
  es:
    name: Jardín Gwanghalluwon
    description: Este jardín es una maqueta del cielo. El pabellón representa el palacio de la luna; el estanque, la Vía Láctea, y tres islotes, las montañas de los inmortales. El estadista Hwang Hui construyó aquí por primera vez en 1419; el pabellón actual es del siglo diecisiete, tras un incendio de guerra. Cruce Ojakgyo, el puente de cuatro arcos donde dos estrellas enamoradas se reúnen una vez al año. Los coreanos conocen el lugar sobre todo por la historia de Chunhyang, hija de una cortesana, cuyo idilio con un joven noble empezó aquí.
  pt:
    name: Jardim Gwanghalluwon
    description: Este jardim é uma maquete do céu. O pavilhão representa o palácio da lua; o lago, a Via Láctea; e três ilhotas, as montanhas dos imortais. O estadista Hwang Hui construiu aqui pela primeira vez em 1419; o pavilhão atual é do século dezessete, após um incêndio na guerra. Atravesse Ojakgyo, a ponte de quatro arcos onde duas estrelas apaixonadas se encontram uma vez por ano. Os coreanos conhecem o lugar sobretudo pela história de Chunhyang, filha de uma cortesã, cujo romance com um jovem nobre começou aqui.
  vi:
    name: Vườn Gwanghalluwon
    description: Khu vườn này là cõi trời thu nhỏ. Tòa lầu tượng trưng cho cung trăng, hồ nước là dải Ngân Hà, ba đảo nhỏ là núi của thần tiên. Danh thần Hwang Hui dựng lầu lần đầu năm 1419; tòa hiện nay được xây lại vào thế kỷ mười bảy sau binh lửa. Hãy bước qua cầu Ô Thước bốn vòm, nơi Ngưu Lang và Chức Nữ mỗi năm gặp nhau một lần. Người Hàn biết đến khu vườn trước hết qua truyện Xuân Hương, cô con gái của một kỹ nữ đã nên duyên với chàng công tử quý tộc tại đây.
  th:
    name: สวนควังฮัลลูวอน
    description: สวนแห่งนี้จำลองสรวงสวรรค์ไว้บนดิน ศาลาแทนวังบนดวงจันทร์ สระแทนทางช้างเผือก และเกาะเล็กสามเกาะแทนภูเขาของเหล่าเซียน ขุนนางฮวังฮีสร้างศาลาครั้งแรกใน ค.ศ. 1419 ส่วนหลังปัจจุบันสร้างใหม่ในศตวรรษที่สิบเจ็ดหลังไฟสงคราม ลองข้ามสะพานโอจักกโยสี่ช่องโค้ง ที่ซึ่งหนุ่มเลี้ยงวัวกับสาวทอผ้าได้พบกันปีละครั้ง ชาวเกาหลีรู้จักที่นี่ดีที่สุดจากเรื่องชุนฮยัง ลูกสาวนางคณิกาผู้เริ่มต้นความรักกับหนุ่มตระกูลขุนนาง ณ สวนนี้
  id:
    name: Taman Gwanghalluwon
    description: Taman ini adalah tiruan kayangan. Paviliunnya melambangkan istana bulan, kolamnya Bima Sakti, dan tiga pulau kecilnya gunung para dewa. Negarawan Hwang Hui pertama kali membangun di sini pada 1419; paviliun sekarang berasal dari abad ketujuh belas, setelah terbakar dalam perang. Seberangi Ojakgyo, jembatan berlengkung empat tempat sepasang bintang kekasih bertemu setahun sekali. Orang Korea terutama mengenal taman ini dari kisah Chunhyang, putri seorang wanita penghibur yang cintanya dengan pemuda bangsawan bermula di sini.
