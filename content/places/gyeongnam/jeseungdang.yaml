id: tour-2763965
region: gyeongnam
lat: 34.7943
lng: 128.4719
address: 경상남도 통영시 한산일주로 70 제승당
importance: 2
category: history
placeType: historic-site
designation: historic-site
era: joseon
texts:
  ko:
    name: 한산도 제승당
    description: 통영에서 배로 건너온 그 바다가 전장이었습니다. 1592년 이순신은 일본 함대를 넓은 바다로 끌어낸 뒤 학이 날개를 펴는 모양의 진으로 에워싸 크게 이겼습니다. 이듬해부터 1597년까지는 이 깊숙한 만에 본영을 두고 삼도의 수군을 지휘했습니다. 승리를 만드는 집이라는 뜻의 제승당은 그 작전 본부 터에 뒷날 다시 세운 건물입니다. 바다를 살피던 수루에 올라 보고 활터도 찾아보십시오. 해전의 거리를 익히도록 과녁이 바닷물 건너편에 서 있습니다.
  en:
    name: Jeseungdang on Hansando Island
    description: The water you crossed from Tongyeong was a battlefield. In 1592, Admiral Yi Sun-sin lured a Japanese fleet into open sea and surrounded it in a crane-wing formation. From the following year until 1597, he commanded the navies of three provinces from this hidden cove. Jeseungdang, the hall where victory is made, was later rebuilt on the site of his headquarters. Climb the watchtower, then find the archery range, where the targets stand across an inlet so that sailors could learn to judge distance over water.
  ja:
    name: 閑山島 制勝堂
    description: 統営から船で渡ってきたあの海が戦場でした。1592年、李舜臣は日本の艦隊を広い海へ誘い出し、鶴翼の陣で包囲して大勝しました。翌年から1597年までは、この奥まった入り江に本営を置き、三道の水軍を指揮しました。「勝利をつくる堂」を意味する制勝堂は、その司令部の跡に後世建て直されたものです。見張りの楼に上がったら、弓場も探してみてください。海戦の距離感を養えるよう、的が入り江の向こう側に立っています。
  zh-Hans:
    name: 闲山岛制胜堂
    description: 从统营乘船渡过的那片海，就是当年的战场。1592年，李舜臣把日本舰队诱至开阔海面，以鹤翼阵合围，大获全胜。从次年到1597年，他把大本营设在这处隐蔽的海湾，统率三道水军。制胜堂意为“克敌制胜之所”，是后人在指挥部旧址上重建的。登过瞭望海面的戍楼，再去看看射箭场：箭靶立在海水对岸，为的是让水兵练就在海上判断距离的本领。
  es:
    name: Jeseungdang, en la isla de Hansando
    description: 'Las aguas que cruzó desde Tongyeong fueron un campo de batalla. En 1592, el almirante Yi Sun-sin atrajo a una flota japonesa a mar abierto y la rodeó con la formación de alas de grulla. Desde el año siguiente hasta 1597 dirigió las armadas de tres provincias desde esta cala escondida. Jeseungdang, la sala donde se forja la victoria, se reconstruyó después sobre su cuartel. Suba a la atalaya y busque el campo de tiro con arco: las dianas están al otro lado del agua, para aprender a calcular distancias en el mar.'
  pt:
    name: Jeseungdang, na Ilha de Hansando
    description: 'As águas que você cruzou desde Tongyeong foram um campo de batalha. Em 1592, o almirante Yi Sun-sin atraiu uma frota japonesa ao mar aberto e a cercou com a formação de asas de grou. Do ano seguinte até 1597, comandou desta enseada escondida as marinhas de três províncias. O Jeseungdang, o salão onde se faz a vitória, foi depois reconstruído no local do quartel. Suba à torre de vigia e procure o campo de arco e flecha: os alvos ficam do outro lado da água, para treinar o cálculo de distâncias no mar.'
  vi:
    name: Jeseungdang trên đảo Hansando
    description: Vùng biển bạn vừa đi qua từ Tongyeong từng là chiến trường. Năm 1592, đô đốc Yi Sun-sin nhử hạm đội Nhật ra khơi rồi bao vây bằng thế trận cánh hạc. Từ năm sau đến 1597, ông đóng đại bản doanh trong vịnh kín này, chỉ huy thủy quân ba tỉnh. Jeseungdang, nghĩa là nơi làm nên chiến thắng, về sau được dựng lại trên nền sở chỉ huy. Hãy lên vọng lâu rồi tìm trường bắn cung, nơi bia đặt bên kia vụng nước để thủy binh tập ước lượng khoảng cách trên biển.
  th:
    name: เชซึงดังบนเกาะฮันซันโด
    description: ผืนน้ำที่นั่งเรือข้ามมาจากทงยองเคยเป็นสมรภูมิ ใน ค.ศ. 1592 แม่ทัพเรืออีซุนชินล่อกองเรือญี่ปุ่นออกสู่ทะเลเปิด แล้วโอบล้อมด้วยกระบวนปีกกระเรียน ตั้งแต่ปีถัดมาจนถึง ค.ศ. 1597 เขาบัญชาการทัพเรือสามมณฑลจากอ่าวลับแห่งนี้ เชซึงดังแปลว่าหอสร้างชัยชนะ สร้างขึ้นใหม่ภายหลังบนที่ตั้งกองบัญชาการเดิม ลองขึ้นหอสังเกตการณ์แล้วไปดูสนามธนู ซึ่งตั้งเป้าไว้อีกฟากของเวิ้งน้ำ เพื่อให้ทหารฝึกกะระยะเหนือผิวทะเล
  id:
    name: Jeseungdang di Pulau Hansando
    description: Perairan yang Anda seberangi dari Tongyeong dahulu medan perang. Pada 1592, Laksamana Yi Sun-sin memancing armada Jepang ke laut terbuka dan mengepungnya dengan formasi sayap bangau. Sejak tahun berikutnya hingga 1597, ia memimpin angkatan laut tiga provinsi dari teluk tersembunyi ini. Jeseungdang, balai tempat kemenangan dirancang, kemudian dibangun kembali di bekas markasnya. Naiklah ke menara jaga, lalu cari lapangan panahan, yang sasarannya berdiri di seberang air agar pelaut terlatih menaksir jarak di laut.
