id: tour-2776829
region: gangwon
lat: 37.5542
lng: 129.1203
address: 강원특별자치도 동해시 묵호진동
importance: 2
category: nature
placeType: viewpoint
isTop100: true
texts:
  ko:
    name: 해랑전망대
    description: 도째비골 아래 해안에서 바다로 85미터 뻗어 나간 다리입니다. 언덕 위에서 내려다보면 두드리는 대로 소원을 들어준다는 도깨비방망이 모양입니다. 해랑이라는 이름에는 해와 바다, 그리고 내가 함께하는 곳이라는 뜻을 담았습니다. 도깨비의 세계로 들어가는 문처럼 꾸민 입구를 지나면 바닥이 유리와 철망으로 바뀝니다. 잠시 멈춰 발밑 갯바위에서 부서지는 파도를 보고, 끝에 이르면 소원도 하나 빌어 보시기 바랍니다. 돌아서면 언덕 위로 묵호등대가 보입니다.
  en:
    name: Haerang Observatory
    description: This walkway stretches 85 meters over the sea from the shore below Dojjaebigol. Seen from the hill, it has the shape of a goblin's club, which in Korean tales grants a wish with every blow. The name Haerang suggests a place where you, the sun and the sea are together. Past an entrance designed as a gateway to the goblin world, the floor changes to glass and mesh, and waves break directly beneath your shoes. Make a wish at the far end, then turn to see Mukho Lighthouse above.
  ja:
    name: ヘラン展望台
    description: トッチェビゴルの下の海岸から、海へ85メートル延びる歩道橋です。丘の上から見ると、振るたびに願いをかなえるという妖怪トッケビのこん棒の形をしています。ヘランという名には、太陽と海と自分がともにある場所という意味が込められています。妖怪の世界への門に見立てた入口をくぐると、床がガラスと金網に変わり、足の真下で波が砕けます。先端で願いごとを一つして振り返ると、丘の上に墨湖灯台が見えます。
  zh-Hans:
    name: 海朗观景台
    description: 这座步行桥从鬼怪谷下方的海岸向海中伸出85米。从山坡上俯看，它的形状是一根鬼怪的魔棒，传说每敲一下就能实现一个愿望。观景台的名字寓意太阳、大海与你同在。穿过仿佛通往鬼怪世界的入口，桥面变成玻璃和铁网，浪花就在脚下碎开。请走到尽头许个愿，再转过身来，便能望见山上的墨湖灯塔。
  es:
    name: Mirador Haerang
    description: Esta pasarela se adentra 85 metros en el mar desde la costa, al pie de Dojjaebigol. Vista desde la colina tiene forma de garrote de duende, que en los cuentos coreanos concede un deseo con cada golpe. El nombre Haerang evoca un lugar donde se reúnen el sol, el mar y usted. Tras una entrada concebida como portal al mundo de los duendes, el suelo pasa a ser de cristal y rejilla, y las olas rompen bajo sus pies. Pida un deseo en el extremo y vuélvase para ver el faro de Mukho.
  pt:
    name: Mirante Haerang
    description: Esta passarela avança 85 metros sobre o mar a partir da costa, ao pé de Dojjaebigol. Vista da colina, tem a forma de uma clava de duende, que nos contos coreanos realiza um desejo a cada batida. O nome Haerang evoca um lugar onde o sol, o mar e você estão juntos. Depois de uma entrada pensada como portal para o mundo dos duendes, o piso vira vidro e grade, e as ondas quebram sob seus pés. Faça um pedido na ponta e vire-se para ver o farol de Mukho.
  vi:
    name: Đài ngắm biển Haerang
    description: Cây cầu đi bộ này vươn 85 mét ra biển từ bờ dưới chân Dojjaebigol. Nhìn từ trên đồi, cầu có hình chiếc chùy của yêu tinh, thứ mà trong truyện cổ Hàn Quốc cứ gõ là điều ước thành thật. Tên Haerang gợi một nơi có mặt trời, biển và bạn ở bên nhau. Qua lối vào như cánh cổng đến xứ yêu tinh, sàn chuyển thành kính và lưới, sóng vỡ ngay dưới chân. Hãy ước một điều ở cuối cầu, rồi quay lại ngắm hải đăng Mukho trên cao.
  th:
    name: จุดชมวิวแฮรัง
    description: สะพานนี้ยื่นออกไปในทะเล 85 เมตรจากชายฝั่งใต้หุบโทแจบีกล เมื่อมองจากเนินเขาจะเห็นเป็นรูปกระบองของภูต ซึ่งในนิทานเกาหลีเคาะครั้งใดก็สมปรารถนา ชื่อแฮรังสื่อถึงที่ซึ่งดวงอาทิตย์ ทะเล และตัวคุณอยู่ด้วยกัน พ้นทางเข้าที่ออกแบบเป็นประตูสู่โลกของภูต พื้นจะเปลี่ยนเป็นกระจกและตะแกรง เห็นคลื่นแตกอยู่ใต้เท้า ลองอธิษฐานที่ปลายสะพาน แล้วหันกลับมามองประภาคารมุกโฮบนเนิน
  id:
    name: Anjungan Haerang
    description: Jembatan ini menjorok 85 meter ke laut dari pantai di bawah Dojjaebigol. Dilihat dari bukit, bentuknya seperti gada dokkaebi, makhluk dongeng Korea, yang mengabulkan keinginan setiap kali dipukulkan. Nama Haerang bermakna tempat matahari, laut, dan Anda berada bersama. Setelah pintu masuk yang dirancang sebagai gerbang dunia dongeng, lantainya berganti kaca dan kisi, dan ombak pecah tepat di bawah kaki. Ucapkan harapan di ujungnya, lalu berbaliklah untuk melihat Mercusuar Mukho.
