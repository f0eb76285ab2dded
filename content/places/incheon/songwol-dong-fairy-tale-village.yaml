id: tour-1938168
region: incheon
lat: 37.4776
lng: 126.6206
address: 인천광역시 제물포구 송월동3가
importance: 2
category: culture
placeType: village
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 송월동 동화마을
    description: 송월동이라는 이름은 소나무 사이로 보이는 달에서 왔습니다. 1883년 개항 뒤 독일인을 비롯한 외국인들이 살던 부촌이었지만, 세월이 흘러 젊은이들이 떠나면서 빈집이 늘었습니다. 동네는 담과 지붕을 동화로 꾸미며 활기를 되찾았습니다. 열한 개의 골목에서 도로시와 빨간 모자, 한국 전래 동화의 주인공들을 만날 수 있습니다. 전봇대와 가스 계량기가 어떻게 그림의 일부가 되었는지 살펴보십시오. 알록달록한 문 안에는 주민이 살고 있으니 사진은 조용히 찍어 주십시오.
  en:
    name: Songwol-dong Fairy Tale Village
    description: Songwol-dong is named for the moon seen through pine trees. After the port opened in 1883, Germans and other foreigners made it a wealthy quarter, but in time young people left and houses stood empty. The neighbourhood revived itself by covering its walls in stories. Eleven themed lanes introduce Dorothy, Little Red Riding Hood and the heroes of Korean folk tales. Notice how utility poles and gas metres have been worked into the pictures. People live behind the colourful doors, so take your photographs quietly.
  ja:
    name: 松月洞童話村
    description: 松月洞という名は、松の間から見える月に由来します。1883年の開港後はドイツ人など外国人が住む裕福な地区でしたが、やがて若者が去り、空き家が増えました。そこで壁を物語で彩り、街はにぎわいを取り戻しました。11のテーマの路地で、ドロシーや赤ずきん、韓国の昔話の主人公に出会えます。電柱やガスメーターが絵の一部になっている工夫にもご注目ください。色鮮やかな扉の奥には住民が暮らしていますので、撮影はお静かにお願いします。
  zh-Hans:
    name: 松月洞童话村
    description: 松月洞因松林间的月色而得名。1883年开港后，德国人等外国侨民使这里成为富人区，后来年轻人陆续离开，空屋越来越多。街区用童话装点墙壁，这才重现生机。在十一条主题小巷里，可以遇见多萝西、小红帽和韩国民间故事的主角。请留意电线杆和煤气表是怎样被巧妙地融入画中的。五彩的门后仍有居民生活，拍照时请保持安静。
  es:
    name: Aldea de Cuentos de Songwol-dong
    description: Songwol-dong debe su nombre a la luna vista entre los pinos. Tras la apertura del puerto en 1883, alemanes y otros extranjeros lo convirtieron en un barrio rico, pero con el tiempo los jóvenes se fueron y las casas quedaron vacías. El barrio revivió cubriendo sus paredes de cuentos. Once callejuelas temáticas presentan a Dorothy, Caperucita Roja y los héroes de los relatos populares coreanos. Observe cómo los postes y los contadores de gas forman parte de los dibujos. Tras las puertas de colores vive gente, así que fotografíe sin hacer ruido.
  pt:
    name: Vila dos Contos de Fadas de Songwol-dong
    description: Songwol-dong deve o nome à lua vista entre os pinheiros. Após a abertura do porto, em 1883, alemães e outros estrangeiros fizeram dele um bairro rico, mas com o tempo os jovens partiram e as casas se esvaziaram. O lugar renasceu ao cobrir suas paredes de histórias. Onze vielas temáticas apresentam Dorothy, Chapeuzinho Vermelho e os heróis dos contos populares coreanos. Repare como postes e medidores de gás entraram nos desenhos. Há gente morando atrás das portas coloridas, então fotografe sem fazer barulho.
  vi:
    name: Làng cổ tích Songwol-dong
    description: Tên Songwol-dong bắt nguồn từ vầng trăng nhìn qua rặng thông. Sau khi mở cảng năm 1883, người Đức và các ngoại kiều khác biến nơi đây thành khu giàu có, nhưng rồi lớp trẻ rời đi, nhà cửa bỏ trống. Khu phố hồi sinh nhờ phủ truyện cổ tích lên những bức tường. Mười một con ngõ chủ đề đưa bạn gặp Dorothy, Cô bé quàng khăn đỏ và các nhân vật dân gian Hàn Quốc. Hãy để ý cột điện và đồng hồ gas cũng thành một phần bức tranh. Sau những cánh cửa rực rỡ vẫn có người ở, xin giữ yên lặng khi chụp ảnh.
  th:
    name: หมู่บ้านเทพนิยายซงวอลดง
    description: ชื่อซงวอลดงมาจากดวงจันทร์ที่มองผ่านทิวสน หลังเปิดท่าเรือใน ค.ศ. 1883 ชาวเยอรมันและชาวต่างชาติอื่น ๆ ทำให้ที่นี่เป็นย่านคนมั่งมี แต่ต่อมาคนหนุ่มสาวย้ายออกจนบ้านร้าง ชุมชนฟื้นตัวด้วยการแต่งกำแพงเป็นนิทาน ตรอกสิบเอ็ดสายพาไปพบโดโรธี หนูน้อยหมวกแดง และตัวเอกนิทานพื้นบ้านเกาหลี ลองสังเกตว่าเสาไฟกับมิเตอร์แก๊สกลายเป็นส่วนหนึ่งของภาพได้อย่างไร หลังประตูสีสดยังมีคนอาศัย โปรดถ่ายรูปอย่างเงียบ ๆ
  id:
    name: Kampung Dongeng Songwol-dong
    description: Nama Songwol-dong berasal dari bulan yang terlihat di sela pohon pinus. Setelah pelabuhan dibuka pada 1883, orang Jerman dan warga asing lain menjadikannya kawasan makmur, tetapi lambat laun kaum muda pergi dan rumah-rumah kosong. Kampung ini bangkit dengan menghiasi dindingnya dengan cerita. Sebelas gang bertema menampilkan Dorothy, Si Tudung Merah, dan tokoh cerita rakyat Korea. Perhatikan tiang listrik dan meteran gas yang menjadi bagian gambar. Warga tinggal di balik pintu warna-warni itu, jadi berfotolah dengan tenang.
