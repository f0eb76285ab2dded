id: tour-126320
region: jeonbuk
lat: 35.847471
lng: 127.121852
address: 전북특별자치도 전주시 덕진구 권삼득로 390
importance: 2
category: nature
placeType: park
texts:
  ko:
    name: 덕진공원
    description: 전주는 삼면이 산으로 둘러싸이고 북서쪽만 트여 있습니다. 옛사람들은 그리로 땅의 기운이 빠져나간다고 여겨 둑을 쌓았고, 그렇게 이 연못이 생겼다고 전합니다. 7월이면 분홍 연꽃과 우산만 한 잎이 수면을 넓게 덮습니다. 꽃은 오후에 오므라드니 아침에 찾는 편이 좋습니다. 단오에 이곳 물가에서 창포물로 머리를 감던 풍습도 오래 이어져 왔습니다. 연못을 가로지르는 돌다리를 건너면, 한가운데의 한옥 도서관에서 창밖의 연잎을 보며 쉴 수 있습니다.
  en:
    name: Deokjin Park
    description: Hills surround Jeonju on every side but the northwest. Believing the land's good energy would drain away through that gap, people are said to have built the embankment that created this pond. In July, pink lotus flowers and umbrella-sized leaves cover much of the water; come in the morning, before the blooms close. By long custom, townspeople washed their hair here with sweet flag water at the early summer Dano festival. Cross the stone bridge to rest in the traditional-style library in the middle of the pond.
  ja:
    name: 徳津公園
    description: 全州は三方を山に囲まれ、北西だけが開けています。昔の人はそこから土地の気が抜けると考えて堤を築き、この池ができたと伝わります。7月には、桃色のハスの花と傘ほどもある葉が水面を広く覆います。花は午後に閉じるので、朝の訪問がおすすめです。端午の節句にこの水辺で菖蒲の湯を使って髪を洗う風習も、長く受け継がれてきました。石橋を渡ると、池の真ん中にある韓屋の図書館でひと休みできます。
  zh-Hans:
    name: 德津公园
    description: 全州三面环山，只有西北方敞开。相传古人担心地气从这个缺口流失，于是筑起堤坝，便有了这片池塘。每到七月，粉红的荷花和大如雨伞的荷叶铺满大片水面。花朵午后会合拢，最好早上前来。端午节在这里的水边用菖蒲水洗头，是当地流传已久的习俗。走过横跨水面的石桥，可以到池中央的韩屋图书馆里歇一歇。
  es:
    name: Parque Deokjin
    description: Los montes rodean Jeonju por todas partes salvo el noroeste. Se cuenta que, por temor a que la buena energía de la tierra escapara por ese hueco, se construyó el dique que creó este estanque. En julio, lotos rosados y hojas como paraguas cubren gran parte del agua; venga por la mañana, antes de que se cierren las flores. Por antigua costumbre, la gente se lavaba aquí el pelo con agua de cálamo en la fiesta de Dano. Cruce el puente de piedra y descanse en la biblioteca de estilo tradicional, en medio del estanque.
  pt:
    name: Parque Deokjin
    description: Morros cercam Jeonju por todos os lados, menos a noroeste. Conta-se que, temendo que a boa energia da terra escapasse por essa brecha, o povo construiu o dique que criou este lago. Em julho, lótus cor-de-rosa e folhas do tamanho de guarda-chuvas cobrem boa parte da água; venha de manhã, antes que as flores se fechem. Por antigo costume, os moradores lavavam aqui os cabelos com água de cálamo na festa de Dano. Atravesse a ponte de pedra e descanse na biblioteca de estilo tradicional, no meio do lago.
  vi:
    name: Công viên Deokjin
    description: Jeonju có núi bao quanh, chỉ hở phía tây bắc. Tương truyền người xưa sợ vượng khí của đất thoát ra lối ấy nên đắp đê, và hồ này ra đời. Tháng bảy, sen hồng cùng những chiếc lá to như ô phủ phần lớn mặt nước; bạn nên đến buổi sáng, trước khi hoa khép cánh. Theo tục lệ lâu đời, vào Tết Đoan Ngọ người dân ra đây gội đầu bằng nước xương bồ. Hãy qua cầu đá để nghỉ chân trong thư viện kiểu nhà truyền thống giữa hồ.
  th:
    name: สวนท็อกจิน
    description: ชอนจูมีภูเขาล้อมทุกด้านยกเว้นทิศตะวันตกเฉียงเหนือ เล่ากันว่าคนโบราณเกรงพลังดีของแผ่นดินจะไหลออกทางช่องนั้น จึงสร้างคันดินจนเกิดเป็นสระแห่งนี้ ในเดือนกรกฎาคม ดอกบัวสีชมพูและใบขนาดเท่าร่มจะคลุมผิวน้ำเป็นบริเวณกว้าง ควรมาตอนเช้าก่อนดอกหุบ ชาวเมืองมีธรรมเนียมเก่าแก่ที่จะมาสระผมด้วยน้ำว่านน้ำที่นี่ในเทศกาลทาโน ลองข้ามสะพานหินไปนั่งพักในห้องสมุดทรงเกาหลีดั้งเดิมกลางสระ
  id:
    name: Taman Deokjin
    description: Perbukitan mengelilingi Jeonju di semua sisi kecuali barat laut. Konon, karena khawatir energi baik tanah mengalir keluar lewat celah itu, penduduk membangun tanggul yang membentuk kolam ini. Pada Juli, teratai merah muda dan daun selebar payung menutupi sebagian besar air; datanglah pagi hari sebelum bunganya menguncup. Menurut adat lama, warga berkeramas di sini dengan air jeringau pada perayaan Dano. Seberangi jembatan batu untuk beristirahat di perpustakaan bergaya tradisional di tengah kolam.
