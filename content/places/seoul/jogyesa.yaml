id: tour-128144
region: seoul
lat: 37.573926
lng: 126.982737
address: 서울특별시 종로구 우정국로 55
importance: 3
category: history
placeType: temple
texts:
  ko:
    name: 조계사
    description: 한국의 큰 절은 대개 산속에 있지만, 최대 종단인 조계종의 중심 사찰은 도심 한복판에 있습니다. 조선 시대에 승려는 오랫동안 도성 출입조차 금지되었기에, 1910년 그 전신이 성안에 세워진 것은 뜻깊은 일이었습니다. 지금의 이름은 1954년부터 썼습니다. 대웅전에서는 커다란 금빛 불상 세 구 앞에 직장인들이 들러 절을 합니다. 문살에 새긴 꽃과 마당의 오래된 백송을 살펴보십시오. 부처님오신날 무렵에는 색색의 연등이 하늘을 가립니다.
  en:
    name: Jogyesa Temple
    description: Most great Korean temples hide in the mountains, but the chief temple of the Jogye Order, the country's largest, stands downtown. Joseon long barred monks from even entering the capital, so the founding of its forerunner inside the walls in 1910 was a milestone. The present name dates from 1954. Office workers drop in to bow before three huge golden Buddhas. Look for the flowers carved on the hall's doors and the old lacebark pine outside. Around Buddha's Birthday, coloured lanterns hide the sky.
  ja:
    name: 曹渓寺
    description: 韓国の大寺院の多くは山中にありますが、最大宗派である曹渓宗の総本山は都心にあります。朝鮮時代、僧侶は長く都に入ることさえ禁じられていたため、1910年に前身の寺が城内に建ったのは画期的でした。今の名になったのは1954年です。本堂では、会社員が立ち寄って三体の大きな金色の仏像に礼拝しています。扉に彫られた花と、境内の古いシロマツをご覧ください。釈迦の誕生日の頃には、色とりどりの提灯が空を覆います。
  zh-Hans:
    name: 曹溪寺
    description: 韩国的大寺院多在深山，最大宗派曹溪宗的总本山却位于闹市。朝鲜时代，僧人曾长期被禁止进入都城，因此它的前身于1910年建在城内，意义非同寻常。现在的寺名始于1954年。常有上班族顺路走进大雄殿，在三尊金色大佛前礼拜。请看看殿门上雕刻的花卉，以及院中古老的白皮松。佛诞节前后，五彩莲灯会遮满整片天空。
  es:
    name: Templo Jogyesa
    description: Casi todos los grandes templos coreanos se esconden en las montañas, pero el principal de la orden Jogye, la mayor del país, está en pleno centro. Joseon prohibió durante mucho tiempo a los monjes entrar en la capital, por lo que fundar su antecesor intramuros en 1910 fue un hito. El nombre actual data de 1954. Los oficinistas pasan a postrarse ante tres enormes budas dorados. Busque las flores talladas en las puertas y el viejo pino de corteza blanca. En torno al cumpleaños de Buda, los farolillos de colores tapan el cielo.
  pt:
    name: Templo Jogyesa
    description: Quase todos os grandes templos coreanos se escondem nas montanhas, mas o principal da ordem Jogye, a maior do país, fica em pleno centro. Joseon por muito tempo proibiu os monges de entrar na capital, e por isso a fundação de seu antecessor dentro das muralhas, em 1910, foi um marco. O nome atual data de 1954. Funcionários de escritório passam para se curvar diante de três enormes budas dourados. Procure as flores entalhadas nas portas e o velho pinheiro de casca branca. Perto do aniversário de Buda, lanternas coloridas escondem o céu.
  vi:
    name: Chùa Jogyesa
    description: Phần lớn các chùa lớn ở Hàn Quốc ẩn trong núi, nhưng ngôi chùa trung tâm của tông Tào Khê, tông phái lớn nhất nước, lại nằm giữa phố. Triều Joseon từng cấm nhà sư vào kinh thành suốt thời gian dài, nên việc lập ngôi chùa tiền thân trong thành năm 1910 là một dấu mốc. Tên hiện nay có từ năm 1954. Dân văn phòng thường ghé lạy ba pho tượng Phật vàng lớn. Hãy ngắm hoa chạm trên cửa chính điện và cây thông vỏ trắng cổ thụ. Vào dịp Phật đản, đèn lồng rực rỡ che kín bầu trời.
  th:
    name: วัดโชกเยซา
    description: วัดใหญ่ของเกาหลีส่วนมากซ่อนอยู่ในภูเขา แต่วัดศูนย์กลางของนิกายโชกเยซึ่งใหญ่ที่สุดในประเทศกลับอยู่กลางเมือง โชซอนเคยห้ามพระสงฆ์เข้าเมืองหลวงเป็นเวลานาน การตั้งวัดต้นกำเนิดภายในกำแพงเมืองเมื่อ ค.ศ. 1910 จึงเป็นหมุดหมายสำคัญ ชื่อปัจจุบันใช้มาตั้งแต่ ค.ศ. 1954 คนทำงานมักแวะมากราบพระพุทธรูปสีทององค์ใหญ่สามองค์ ลองชมลายดอกไม้สลักบนบานประตูและต้นสนเปลือกขาวเก่าแก่ ช่วงวันประสูติของพระพุทธเจ้า โคมหลากสีจะแขวนจนบังท้องฟ้า
  id:
    name: Kuil Jogyesa
    description: Kebanyakan kuil besar Korea tersembunyi di pegunungan, tetapi kuil utama Ordo Jogye, yang terbesar di negeri ini, berdiri di pusat kota. Joseon lama melarang biksu memasuki ibu kota, sehingga pendirian cikal bakalnya di dalam tembok kota pada 1910 menjadi tonggak penting. Namanya yang sekarang dipakai sejak 1954. Pekerja kantor singgah untuk bersujud di depan tiga arca Buddha emas yang besar. Carilah ukiran bunga pada pintu dan pinus tua berkulit putih di halaman. Menjelang hari lahir Buddha, lampion warna-warni menutupi langit.
