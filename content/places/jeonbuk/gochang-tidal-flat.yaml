id: tour-2615234
region: jeonbuk
lat: 35.531133
lng: 126.514381
address: 전북특별자치도 고창군 심원면 만돌리
importance: 2
category: nature
placeType: wetland
worldHeritageId: 1591
texts:
  ko:
    name: 고창갯벌
    description: 하루 두 번 바다가 몇 킬로미터씩 물러나면 펄과 모래의 벌판이 드러납니다. 2021년 한국의 갯벌이라는 이름으로 세계유산에 오른 곳 가운데 하나입니다. 비어 보여도 발밑에는 조개와 게, 갯지렁이가 가득해, 오스트레일리아와 북극권을 오가는 도요새들이 봄가을에 내려앉아 힘을 보충합니다. 이곳 만돌마을 사람들은 바지락을 캐고 햇볕으로 소금을 만들며 살아왔습니다. 밀물이 매우 빠르니 물때를 확인하고, 갯벌에는 마을의 체험 프로그램을 통해 들어가시기 바랍니다.
  en:
    name: Gochang Tidal Flat
    description: Twice a day the sea withdraws for kilometres, uncovering a plain of mud and sand. This is one of the Korean tidal flats, or getbol, listed as World Heritage in 2021. It looks empty but teems with clams, crabs and worms, fuel for shorebirds that stop each spring and autumn between Australia and the Arctic. Here in Mandol, villagers have long raked shellfish and dried salt in the sun. The tide returns fast, so check its times and go out with a village programme.
  ja:
    name: 高敞干潟
    description: 一日に二度、海が何キロメートルも退くと、泥と砂の平原が現れます。2021年に「韓国の干潟」として世界遺産に登録された場所の一つです。何もないように見えて、足元には貝やカニ、ゴカイがひしめき、オーストラリアと北極圏を行き来するシギが春と秋に立ち寄って力を蓄えます。ここマンドル村の人々は、アサリを掘り、天日で塩を作って暮らしてきました。満ち潮はとても速いので、潮の時刻を確かめ、干潟へは村の体験プログラムでお入りください。
  zh-Hans:
    name: 高敞滩涂
    description: 海水每天两次退到数公里之外，露出一片泥沙交错的平原。这里是2021年以“韩国滩涂”之名列入世界遗产的地点之一。滩上看似空旷，脚下却满是贝类、螃蟹和沙蚕，往返于澳大利亚和北极之间的鸻鹬，每年春秋都在此停歇补给。这里的万突村人世代挖蛤蜊、晒海盐为生。涨潮速度很快，请先查好潮汐时间，并跟随村里的体验活动下滩。
  es:
    name: Llanura Mareal de Gochang
    description: 'Dos veces al día, el mar se retira kilómetros y descubre una planicie de fango y arena. Es una de las llanuras mareales coreanas, o getbol, declaradas Patrimonio Mundial en 2021. Parece vacía, pero bulle de almejas, cangrejos y gusanos, alimento de las aves limícolas que paran en primavera y otoño entre Australia y el Ártico. Aquí, en Mandol, los vecinos llevan generaciones mariscando y secando sal al sol. La marea vuelve deprisa: consulte los horarios y entre con una de las actividades del pueblo.'
  pt:
    name: Planície de Maré de Gochang
    description: 'Duas vezes por dia, o mar recua quilômetros e descobre uma vastidão de lama e areia. É uma das planícies de maré coreanas, ou getbol, declaradas Patrimônio Mundial em 2021. Parece vazia, mas fervilha de mariscos, caranguejos e vermes, alimento das aves limícolas que param na primavera e no outono entre a Austrália e o Ártico. Aqui em Mandol, os moradores há muito catam mariscos e secam sal ao sol. A maré volta depressa: confira os horários e entre com um dos passeios da aldeia.'
  vi:
    name: Bãi triều Gochang
    description: Mỗi ngày hai lần, biển rút xa hàng kilômét, để lộ một cánh đồng bùn và cát. Đây là một trong những bãi triều Hàn Quốc, hay getbol, được ghi danh Di sản Thế giới năm 2021. Trông trống trải nhưng bãi đầy nghêu, cua và giun biển, nguồn tiếp sức cho chim ven biển dừng chân mỗi xuân thu trên đường giữa Úc và Bắc Cực. Ở làng Mandol này, người dân bao đời cào nghêu và phơi muối. Triều lên rất nhanh, nên hãy xem giờ con nước và ra bãi theo chương trình trải nghiệm của làng.
  th:
    name: หาดเลนโคชัง
    description: วันละสองครั้ง ทะเลจะถอยออกไปหลายกิโลเมตรจนเห็นที่ราบโคลนปนทราย ที่นี่เป็นหนึ่งในแคตบอลหรือที่ราบน้ำขึ้นถึงของเกาหลีซึ่งได้เป็นมรดกโลกใน ค.ศ. 2021 แม้ดูว่างเปล่าแต่กลับเต็มไปด้วยหอย ปู และไส้เดือนทะเล อาหารของนกชายเลนที่แวะพักทุกฤดูใบไม้ผลิและใบไม้ร่วงระหว่างออสเตรเลียกับอาร์กติก ชาวหมู่บ้านมันดลแห่งนี้คราดหอยและทำนาเกลือมาช้านาน น้ำขึ้นเร็วมาก จึงควรตรวจเวลาน้ำและลงหาดไปกับกิจกรรมของหมู่บ้าน
  id:
    name: Dataran Pasang Surut Gochang
    description: Dua kali sehari laut mundur berkilo-kilometer, menyingkap hamparan lumpur dan pasir. Inilah salah satu dataran pasang surut Korea, atau getbol, yang menjadi Warisan Dunia pada 2021. Meski tampak kosong, tempat ini penuh kerang, kepiting, dan cacing, bekal burung pantai yang singgah tiap musim semi dan gugur antara Australia dan Arktika. Di Mandol ini, warga sejak lama mengais kerang dan menjemur garam. Air pasang datang cepat, jadi periksa jadwalnya dan turunlah bersama program wisata desa.
