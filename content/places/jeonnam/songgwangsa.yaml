id: tour-126371
region: jeonnam
lat: 35.002375
lng: 127.274832
address: 전남 순천시 송광면 송광사안길 100
importance: 3
category: history
placeType: temple
designation: historic-site
era: goryeo
texts:
  ko:
    name: 송광사
    description: 한국 불교는 부처와 가르침, 승가를 세 보물로 꼽는데, 조계산 자락의 송광사는 그중 승가를 대표하는 절입니다. 신라 말의 작은 절을 1200년 무렵 지눌이 참선과 경전 공부를 함께 닦는 큰 도량으로 키웠고, 이곳에서 국사 열여섯 명이 나왔습니다. 그들을 기리는 국사전은 국보입니다. 들어가는 길에는 개울 위 무지개다리에 올라앉은 우화각이 물에 비치는 모습을 보십시오. 지금도 스님들이 수행하는 곳이어서 일부 구역은 들어갈 수 없습니다.
  en:
    name: Songgwangsa Temple
    description: Buddhism has three jewels, the Buddha, the teaching and the community of monks, and in Korea this temple on Jogyesan Mountain stands for the third. Around 1200 the monk Jinul turned a small Silla foundation into a great centre that joined meditation with study. It produced sixteen national preceptors, whose memorial hall is a National Treasure. On your way in, pause where Uhwagak Pavilion sits on an arched bridge, mirrored in the stream. Monks still train here, so some courtyards are closed.
  ja:
    name: 松広寺
    description: 仏教では仏、法、僧を三宝と呼びますが、曹渓山のふもとの松広寺は、韓国でその僧を代表する寺です。新羅末の小さな寺を、1200年ごろ知訥が座禅と教学をともに修める大道場に育て、ここから16人の国師が出ました。彼らをまつる国師殿は国宝です。境内へ入る途中、渓流のアーチ橋に載った羽化閣が水面に映る姿をご覧ください。今も僧侶が修行しているため、立ち入れない区域もあります。
  zh-Hans:
    name: 松广寺
    description: 佛教以佛、法、僧为三宝，曹溪山下的松广寺便是韩国的僧宝寺院。1200年前后，高僧知讷把新罗末年的一座小寺扩建为禅修与经教并重的大道场，此后这里共出了十六位国师。纪念他们的国师殿是国宝。进寺途中，请看看坐落在拱桥上的羽化阁倒映溪水的景致。寺中至今仍有僧人修行，部分院落不对外开放。
  es:
    name: Templo Songgwangsa
    description: El budismo tiene tres joyas, el Buda, la enseñanza y la comunidad monástica, y en Corea este templo del monte Jogyesan representa la tercera. Hacia 1200, el monje Jinul convirtió una pequeña fundación de Silla en un gran centro que unía meditación y estudio. De aquí salieron dieciséis preceptores nacionales, cuya sala conmemorativa es Tesoro Nacional. Al entrar, deténgase ante el pabellón Uhwagak, posado sobre un puente de arco y reflejado en el arroyo. Los monjes siguen formándose aquí, por lo que algunos patios están cerrados.
  pt:
    name: Templo Songgwangsa
    description: O budismo tem três joias, o Buda, o ensinamento e a comunidade monástica, e na Coreia este templo do monte Jogyesan representa a terceira. Por volta de 1200, o monge Jinul fez de um pequeno templo de Silla um grande centro que unia meditação e estudo. Daqui saíram dezesseis preceptores nacionais, cujo salão memorial é Tesouro Nacional. Na entrada, pare diante do pavilhão Uhwagak, pousado sobre uma ponte em arco e refletido no riacho. Os monges ainda praticam aqui, por isso alguns pátios ficam fechados.
  vi:
    name: Chùa Songgwangsa
    description: Phật giáo có Tam bảo là Phật, Pháp và Tăng, và ở Hàn Quốc ngôi chùa dưới núi Jogyesan này đại diện cho Tăng bảo. Khoảng năm 1200, thiền sư Jinul biến một ngôi chùa nhỏ thời Silla thành đạo tràng lớn kết hợp tọa thiền với học kinh. Nơi đây đã sinh ra mười sáu vị quốc sư, và điện thờ các ngài là Quốc bảo. Trên lối vào, hãy dừng ngắm lầu Uhwagak trên cây cầu vòm soi bóng xuống suối. Chư tăng vẫn tu tập tại đây nên một số khu không mở cửa.
  th:
    name: วัดซงกวังซา
    description: พุทธศาสนามีพระรัตนตรัยคือพระพุทธ พระธรรม และพระสงฆ์ ในเกาหลีวัดเชิงเขาโชกเยซันแห่งนี้เป็นตัวแทนของพระสงฆ์ ราว ค.ศ. 1200 พระชีนุลพัฒนาวัดเล็กสมัยชิลลาให้เป็นสำนักใหญ่ที่ฝึกสมาธิควบคู่กับศึกษาคัมภีร์ วัดนี้มีพระราชครูถึงสิบหกรูป และหอที่ระลึกถึงท่านเหล่านั้นเป็นสมบัติประจำชาติ ระหว่างทางเข้า ลองหยุดชมศาลาอูฮวากักบนสะพานโค้งที่สะท้อนเงาในลำธาร พระสงฆ์ยังปฏิบัติธรรมอยู่ที่นี่ บางส่วนจึงไม่เปิดให้เข้า
  id:
    name: Kuil Songgwangsa
    description: Agama Buddha mengenal tiga permata, yaitu Buddha, ajaran, dan sangha, dan di Korea kuil di Gunung Jogyesan ini mewakili yang ketiga. Sekitar tahun 1200, biksu Jinul mengubah kuil kecil zaman Silla menjadi pusat besar yang memadukan meditasi dan kajian kitab. Dari sini lahir enam belas guru negara, yang balai peringatannya berstatus Harta Nasional. Saat masuk, berhentilah di Paviliun Uhwagak yang bertengger di jembatan lengkung dan terpantul di sungai. Para biksu masih berlatih di sini, sehingga sebagian halaman tertutup.
