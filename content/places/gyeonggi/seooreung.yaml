id: tour-125552
region: gyeonggi
lat: 37.623555
lng: 126.900766
address: 경기도 고양시 덕양구 서오릉로 334-32
importance: 2
category: history
placeType: tomb
designation: historic-site
era: joseon
worldHeritageId: 1319
closedWeekdays: [monday]
texts:
  ko:
    name: 서오릉
    description: 도성 서쪽의 다섯 능이 모인 이곳은 세계유산 조선 왕릉 가운데 두 번째로 큰 능역으로, 1457년 일찍 세상을 떠난 의경세자의 무덤에서 시작되었습니다. 사극을 즐겨 본다면 낯익은 이름을 만나게 됩니다. 입구 가까운 명릉에는 숙종이 한때 내쫓았다가 다시 맞은 인현왕후와 나란히 누워 있습니다. 그 맞수였다가 사약을 받은 장희빈의 묘는 숲 안쪽에 작게 자리합니다. 소나무 길을 돌며 무덤의 크기와 석물을 견주어 보면 죽은 뒤에도 엄격했던 신분의 차이가 보입니다.
  en:
    name: Seooreung Royal Tombs
    description: The Five Tombs of the West form the second largest group of Joseon's World Heritage tombs, begun in 1457 for a crown prince who died young. Viewers of historical dramas will recognise some names. Near the entrance, King Sukjong lies beside Queen Inhyeon, whom he banished and later restored. Her rival, Lady Jang, who was condemned to death, has a modest grave deeper in the woods. As you follow the pine-lined circuit, compare the mounds and their statues to see how strictly rank persisted after death.
  ja:
    name: 西五陵
    description: 都の西の五つの陵が集まる、世界遺産の朝鮮王陵で二番目に大きな陵域です。1457年、若くして亡くなった世子の墓から始まりました。時代劇がお好きなら、聞き覚えのある名に出会えます。入口近くの明陵では、粛宗が、一度は追放し後に復位させた仁顕王后と並んで眠ります。その宿敵で死を命じられた張禧嬪の墓は、森の奥にひっそりとあります。松林の道を巡りながら墳丘や石像を比べると、死後も厳格だった身分の差が見えてきます。
  zh-Hans:
    name: 西五陵
    description: 都城西边的这五座陵墓，是世界遗产朝鲜王陵中的第二大陵区，始于1457年为一位早逝的世子所建的墓。爱看古装剧的人会在这里遇到熟悉的名字。入口附近的明陵里，肃宗与曾被他废黜又复位的仁显王后并排长眠；她的对手、最终被赐死的张禧嫔，只在林子深处有一座小墓。沿着松林环路比较各处的坟丘与石像，就能看出等级之别在身后依然森严。
  es:
    name: Tumbas reales de Seooreung
    description: Las Cinco Tumbas del Oeste forman el segundo mayor conjunto de tumbas de Joseon, Patrimonio Mundial, iniciado en 1457 para un príncipe heredero que murió joven. Quien vea series históricas reconocerá algunos nombres. Cerca de la entrada, el rey Sukjong yace junto a la reina Inhyeon, a la que desterró y luego restituyó. Su rival, la dama Jang, condenada a muerte, tiene una tumba modesta bosque adentro. Al recorrer el circuito entre pinos, compare túmulos y estatuas y verá con qué rigor perduraba el rango tras la muerte.
  pt:
    name: Túmulos reais de Seooreung
    description: Os Cinco Túmulos do Oeste formam o segundo maior conjunto de túmulos de Joseon, Patrimônio Mundial, iniciado em 1457 para um príncipe herdeiro que morreu jovem. Quem assiste a séries históricas reconhecerá alguns nomes. Perto da entrada, o rei Sukjong jaz ao lado da rainha Inhyeon, que ele baniu e depois reconduziu. A rival dela, a dama Jang, condenada à morte, tem uma sepultura modesta mata adentro. No circuito entre pinheiros, compare os montes e as estátuas e veja com que rigor a hierarquia persistia após a morte.
  vi:
    name: Quần thể lăng Seooreung
    description: Năm lăng phía tây là quần thể lớn thứ hai trong Di sản Thế giới lăng mộ Joseon, khởi đầu năm 1457 với mộ một thế tử mất sớm. Người xem phim cổ trang sẽ nhận ra vài cái tên. Gần lối vào, vua Sukjong nằm cạnh vương hậu Inhyeon, người ông từng phế truất rồi phục vị. Tình địch của bà là Jang Hui-bin, người bị ban chết, chỉ có ngôi mộ khiêm tốn sâu trong rừng. Khi dạo vòng dưới rặng thông, hãy so các gò mộ và tượng đá để thấy thứ bậc vẫn nghiêm ngặt cả sau khi chết.
  th:
    name: สุสานหลวงซอโอรึง
    description: สุสานห้าแห่งทางตะวันตกนี้เป็นกลุ่มใหญ่อันดับสองในมรดกโลกสุสานหลวงโชซอน เริ่มสร้างใน ค.ศ. 1457 ให้รัชทายาทที่สิ้นพระชนม์แต่ยังหนุ่ม ผู้ชมละครย้อนยุคจะคุ้นหลายชื่อ ใกล้ทางเข้า พระเจ้าซุกจงบรรทมเคียงพระมเหสีอินฮยอนซึ่งเคยถูกปลดแล้วคืนตำแหน่ง ส่วนคู่แข่งคือพระสนมชางฮีบินผู้ต้องโทษประหาร มีเพียงสุสานเล็ก ๆ ลึกเข้าไปในป่า ระหว่างเดินใต้ทิวสน ลองเทียบขนาดเนินและรูปหิน แล้วจะเห็นว่าลำดับชั้นยังเคร่งครัดแม้หลังความตาย
  id:
    name: Makam Kerajaan Seooreung
    description: Lima Makam di Barat ini adalah kelompok terbesar kedua makam Joseon yang menjadi Warisan Dunia, dimulai pada 1457 untuk putra mahkota yang wafat muda. Penonton drama sejarah akan mengenali beberapa nama. Dekat pintu masuk, Raja Sukjong terbaring di samping Ratu Inhyeon, yang pernah ia usir lalu pulihkan. Saingannya, Selir Jang, yang dihukum mati, memiliki makam sederhana jauh di dalam hutan. Sambil menyusuri jalur berpinus, bandingkan gundukan dan patungnya untuk melihat betapa ketat kedudukan dijaga setelah kematian.
