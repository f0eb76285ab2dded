id: tour-2037020
region: seoul
lat: 37.580193
lng: 126.968508
address: 서울특별시 종로구 필운대로 45
importance: 2
category: culture
placeType: village
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 서촌마을
    description: 경복궁 서쪽 담장과 인왕산 사이의 동네입니다. 조선 시대에는 역관과 의관 같은 전문직 사람들이 많이 살았고, 세종대왕도 이 근처에서 태어났습니다. 화가 정선은 저 바위산을 그렸으며, 훗날 시인 이상과 윤동주가 이 골목에 머물렀습니다. 작은 한옥과 오래된 가게, 새 화랑이 뒤섞여 있어 관광지보다는 생활하는 동네의 느낌이 납니다. 통인시장에서 엽전으로 반찬을 골라 도시락을 채운 뒤, 오르막길 끝의 수성동 계곡까지 걸어 보십시오.
  en:
    name: Seochon Village
    description: Seochon lies between the western wall of Gyeongbokgung and the rocky slopes of Inwangsan. In Joseon times it was home to professionals such as interpreters and physicians, and King Sejong was born nearby. Jeong Seon painted the mountain, and the poets Yi Sang and Yun Dong-ju later lived in these lanes. Small hanok, aging shops and new galleries mingle in what still feels like a real neighbourhood. Fill a lunchbox using brass tokens at Tongin Market, then walk uphill to the little Suseong-dong valley.
  ja:
    name: 西村
    description: 景福宮の西の塀と仁王山の間に広がる街です。朝鮮時代には通訳官や医官といった専門職の人々が多く暮らし、世宗大王もこの近くで生まれました。画家の鄭敾はあの岩山を描き、後には詩人の李箱や尹東柱がこの路地に住みました。小さな韓屋と古い商店、新しい画廊が入り交じり、今も暮らしの気配が漂います。通仁市場で昔の銭を模したコインを使っておかずを選び、弁当を作ったら、坂の先の水声洞渓谷まで歩いてみてください。
  zh-Hans:
    name: 西村
    description: 西村位于景福宫西墙与仁王山之间。朝鲜时代，这里住着许多译官、医官之类的专业人士，世宗大王也出生在附近。画家郑敾描绘过那座岩山，后来诗人李箱和尹东柱也曾住在这些巷子里。小巧的韩屋、老店铺和新画廊交织在一起，依然充满生活气息。可以先在通仁市场用铜钱挑选小菜装满饭盒，再顺坡走到尽头的水声洞溪谷。
  es:
    name: Barrio de Seochon
    description: Seochon se extiende entre el muro occidental de Gyeongbokgung y las laderas rocosas del Inwangsan. En época de Joseon vivían aquí profesionales como intérpretes y médicos, y el rey Sejong nació muy cerca. Jeong Seon pintó la montaña, y más tarde los poetas Yi Sang y Yun Dong-ju habitaron estas callejuelas. Pequeños hanok, comercios antiguos y nuevas galerías se mezclan en un barrio que conserva su vida cotidiana. Llene una fiambrera pagando con fichas de latón en el mercado Tongin y suba después al pequeño valle de Suseong-dong.
  pt:
    name: Bairro de Seochon
    description: Seochon fica entre o muro oeste de Gyeongbokgung e as encostas rochosas do Inwangsan. Na era Joseon, moravam aqui profissionais como intérpretes e médicos, e o rei Sejong nasceu nas redondezas. Jeong Seon pintou a montanha, e mais tarde os poetas Yi Sang e Yun Dong-ju viveram nestas vielas. Pequenos hanok, lojas antigas e novas galerias se misturam num lugar que mantém a vida de bairro. Monte uma marmita pagando com fichas de latão no mercado Tongin e depois suba até o pequeno vale de Suseong-dong.
  vi:
    name: Làng Seochon
    description: Seochon nằm giữa tường tây của Gyeongbokgung và sườn đá núi Inwangsan. Thời Joseon, đây là nơi ở của giới chuyên môn như thông ngôn và thầy thuốc, và vua Sejong cũng chào đời gần đây. Họa sĩ Jeong Seon từng vẽ ngọn núi ấy, về sau hai nhà thơ Yi Sang và Yun Dong-ju sống trong những con ngõ này. Hanok nhỏ, cửa tiệm cũ và phòng tranh mới đan xen trong một khu phố vẫn đậm nếp sống thường ngày. Hãy dùng đồng xu chọn món cho hộp cơm ở chợ Tongin, rồi lên dốc tới khe suối Suseong-dong.
  th:
    name: หมู่บ้านซอชน
    description: ซอชนอยู่ระหว่างกำแพงตะวันตกของคยองบกกุงกับลาดหินของเขาอินวังซาน สมัยโชซอนเป็นย่านของผู้มีวิชาชีพอย่างล่ามและแพทย์ พระเจ้าเซจงก็ประสูติในละแวกนี้ จิตรกรชองซอนเคยวาดภูเขาลูกนั้น ต่อมากวีอีซังและยุนดงจูมาอาศัยในตรอกเหล่านี้ ฮันอกหลังเล็ก ร้านเก่า และหอศิลป์ใหม่ปะปนกันในย่านที่ยังมีชีวิตชุมชน ลองใช้เหรียญทองเหลืองเลือกกับข้าวใส่กล่องที่ตลาดทงอิน แล้วเดินขึ้นเนินไปยังหุบเขาเล็ก ๆ ซูซองดง
  id:
    name: Kampung Seochon
    description: Seochon terletak di antara tembok barat Gyeongbokgung dan lereng berbatu Inwangsan. Pada masa Joseon, kaum profesional seperti juru bahasa dan tabib tinggal di sini, dan Raja Sejong lahir di dekatnya. Jeong Seon melukis gunung itu, lalu penyair Yi Sang dan Yun Dong-ju pernah menghuni gang-gang ini. Hanok mungil, toko tua, dan galeri baru berbaur di lingkungan yang masih hidup sebagai permukiman. Isilah kotak bekal dengan koin kuningan di Pasar Tongin, lalu mendakilah ke lembah kecil Suseong-dong.
