id: tour-147656
region: jeonbuk
lat: 35.814172
lng: 127.150021
address: 전북특별자치도 전주시 완산구 태조로 44
importance: 3
category: history
placeType: shrine
designation: historic-site
era: joseon
texts:
  ko:
    name: 경기전
    description: 초상화 한 점을 모시기 위해 지은 곳입니다. 그 주인공은 조선을 세운 태조 이성계입니다. 전주는 왕실의 본향이어서 1410년 아들 태종이 이곳에 어진을 봉안했고, 일본의 침략으로 불탄 건물은 1614년에 다시 세웠습니다. 붉은 홍살문에서 겹겹의 문을 지나 정전까지 곧게 뻗은 길을 따라가 보시기 바랍니다. 어진 속 태조는 푸른 곤룡포를 입고 있습니다. 대숲 너머에는 조선왕조실록을 보관하던 사고가 복원되어 있습니다.
  en:
    name: Gyeonggijeon Shrine
    description: This walled compound was built for a single portrait, that of King Taejo, founder of the Joseon dynasty. Jeonju was the royal family's ancestral home, so his son enshrined the painting here in 1410. Burned during the Japanese invasions, the halls were rebuilt in 1614. Follow the straight path from the red spiked gate through successive doorways to the main hall, where Taejo is shown in a blue dragon robe. Beyond the bamboo grove stands a reconstruction of the archive that held the dynasty's annals.
  ja:
    name: 慶基殿
    description: 塀に囲まれたこの一画は、一枚の肖像画のために建てられました。描かれているのは朝鮮王朝を開いた太祖です。全州は王家の発祥の地で、1410年に息子の太宗がここに肖像を安置しました。建物は文禄・慶長の役で焼け、1614年に再建されています。赤い紅箭門からいくつもの門をくぐり、まっすぐ正殿へ進んでみてください。肖像の太祖は青い龍の衣をまとっています。竹林の先には、朝鮮王朝実録を保管した史庫が復元されています。
  zh-Hans:
    name: 庆基殿
    description: 这座围墙环绕的院落是为一幅画像而建的，画中人是朝鲜王朝的开国君主太祖。全州是王室的祖籍所在，他的儿子于1410年将御像供奉于此。殿宇在日本入侵时被焚毁，1614年重建。请从红箭门出发，沿笔直的道路穿过重重门户走到正殿，画像中的太祖身穿青色龙袍。竹林另一边，是复原的史库，当年用来保存《朝鲜王朝实录》。
  es:
    name: Santuario Gyeonggijeon
    description: Este recinto amurallado se levantó para un solo retrato, el del rey Taejo, fundador de la dinastía Joseon. Jeonju era la cuna de la familia real, y su hijo depositó aquí la pintura en 1410. Los edificios ardieron en las invasiones japonesas y se reconstruyeron en 1614. Siga el camino recto desde el portal rojo de púas, puerta tras puerta, hasta el salón principal, donde Taejo aparece con una túnica azul de dragones. Tras el bambusal se ha reconstruido el archivo que guardaba los anales de la dinastía.
  pt:
    name: Santuário Gyeonggijeon
    description: Este recinto murado foi erguido para um único retrato, o do rei Taejo, fundador da dinastia Joseon. Jeonju era o berço da família real, e seu filho instalou aqui a pintura em 1410. Queimados nas invasões japonesas, os edifícios foram refeitos em 1614. Siga o caminho reto desde o portal vermelho de pontas, porta após porta, até o salão principal, onde Taejo aparece de manto azul com dragões. Depois do bambuzal fica a reconstrução do arquivo que guardava os anais da dinastia.
  vi:
    name: Đền Gyeonggijeon
    description: Khuôn viên có tường bao này được dựng lên vì một bức chân dung duy nhất, vẽ vua Taejo, người sáng lập triều Joseon. Jeonju là quê tổ của hoàng tộc, nên năm 1410 con trai ông đưa bức tranh về thờ ở đây. Các điện bị đốt khi Nhật Bản xâm lược và được xây lại năm 1614. Từ cổng chông đỏ, hãy theo lối thẳng qua từng lớp cửa đến chính điện, nơi Taejo hiện lên trong áo long bào xanh lam. Sau rặng tre là kho sử được phục dựng, xưa kia cất giữ bộ thực lục của vương triều.
  th:
    name: ศาลคยองกีจอน
    description: หมู่อาคารในกำแพงแห่งนี้สร้างขึ้นเพื่อภาพวาดเพียงภาพเดียว คือพระบรมสาทิสลักษณ์ของพระเจ้าแทโจ ผู้สถาปนาราชวงศ์โชซอน ชอนจูเป็นถิ่นบรรพบุรุษของราชวงศ์ พระโอรสจึงอัญเชิญภาพมาประดิษฐานที่นี่ใน ค.ศ. 1410 อาคารถูกเผาระหว่างการรุกรานของญี่ปุ่นและสร้างใหม่ใน ค.ศ. 1614 จากซุ้มประตูยอดแหลมสีแดง ให้เดินตรงผ่านประตูทีละชั้นไปยังหอหลัก จะเห็นภาพพระเจ้าแทโจในฉลองพระองค์ลายมังกรสีน้ำเงิน ถัดจากดงไผ่คือหอเก็บพงศาวดารของราชวงศ์ที่สร้างขึ้นใหม่
  id:
    name: Kuil Gyeonggijeon
    description: Kompleks bertembok ini dibangun demi satu lukisan, yaitu potret Raja Taejo, pendiri Dinasti Joseon. Jeonju adalah tanah leluhur keluarga kerajaan, maka putranya menyemayamkan potret itu di sini pada 1410. Bangunannya terbakar saat invasi Jepang dan didirikan kembali pada 1614. Ikuti jalan lurus dari gerbang merah berjeruji runcing, melewati pintu demi pintu, hingga aula utama tempat Taejo tampil berjubah naga biru. Di balik rumpun bambu berdiri rekonstruksi gedung arsip yang dahulu menyimpan catatan sejarah dinasti.
