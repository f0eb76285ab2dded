id: tour-126533
region: seoul
lat: 37.583486
lng: 126.973752
address: 서울특별시 종로구 궁정동
importance: 2
category: culture
placeType: street
isTop100: true
texts:
  ko:
    name: 청와대 앞길
    description: 한쪽에는 왕의 궁궐이, 다른 쪽에는 청와대가 있는 800미터 남짓한 길입니다. 1968년 북한 무장 요원들이 가까이까지 침투한 사건 뒤로 통행이 막혔다가, 1993년에야 시민들이 다시 걸을 수 있게 되었습니다. 서쪽 끝의 봉황 분수에서 출발해 경복궁 돌담과 가로수 그늘을 따라가 보십시오. 중간쯤 궁의 북문인 신무문 앞에 서면 푸른 지붕과 북악산이 정면으로 보입니다. 길은 화랑이 모인 삼청동으로 이어집니다. 경호 상황에 따라 통행이 제한될 수 있습니다.
  en:
    name: Cheong Wa Dae Front Road
    description: For some eight hundred metres, this road runs between the palace of kings and the compound of presidents. It was closed after North Korean commandos came close in 1968, and ordinary people could walk it again only in 1993. Start at the phoenix fountain on the western end and follow Gyeongbokgung's wall beneath the trees. Halfway along, Sinmumun, the palace's north gate, directly faces the blue roof and Bugaksan. The road continues to the galleries of Samcheong-dong. Security needs may sometimes restrict access.
  ja:
    name: 青瓦台前通り
    description: 王の宮殿と青瓦台の間を、800メートルほど続く道です。1968年に北朝鮮の武装部隊が近くまで侵入した事件の後は閉鎖され、市民が再び歩けるようになったのは1993年でした。西端の鳳凰の噴水から、景福宮の石垣と並木の木陰に沿って進んでください。中ほどにある宮殿の北門、神武門の前に立つと、青い屋根と北岳山が真正面に見えます。道は画廊の集まる三清洞へ続きます。警備の都合で通行が制限されることがあります。
  zh-Hans:
    name: 青瓦台前路
    description: 这条长约八百米的道路，一侧是国王的宫殿，另一侧是青瓦台。1968年朝鲜武装人员潜入附近之后，道路被封闭，直到1993年市民才得以重新通行。可以从西端的凤凰喷泉出发，沿着景福宫的宫墙在树荫下前行。走到半途，站在宫殿北门神武门前，青色屋顶和北岳山就在正对面。道路一直通向画廊云集的三清洞。出于警卫需要，通行有时会受到限制。
  es:
    name: Paseo de Cheong Wa Dae
    description: Durante unos ochocientos metros, esta calle discurre entre el palacio de los reyes y el recinto de los presidentes. Se cerró después de que un comando norcoreano llegara muy cerca en 1968, y la gente no pudo volver a recorrerla hasta 1993. Empiece en la fuente del fénix, al oeste, y siga el muro de Gyeongbokgung bajo los árboles. A medio camino, Sinmumun, la puerta norte del palacio, mira de frente al tejado azul y al Bugaksan. La calle continúa hasta las galerías de Samcheong-dong. El acceso puede restringirse por seguridad.
  pt:
    name: Alameda de Cheong Wa Dae
    description: Por cerca de oitocentos metros, esta rua passa entre o palácio dos reis e o complexo dos presidentes. Foi fechada depois que um comando norte-coreano chegou muito perto, em 1968, e o público só voltou a percorrê-la em 1993. Comece na fonte da fênix, a oeste, e acompanhe o muro de Gyeongbokgung sob as árvores. No meio do caminho, o Sinmumun, portão norte do palácio, fica de frente para o telhado azul e o Bugaksan. A rua segue até as galerias de Samcheong-dong. O acesso pode ser restrito por segurança.
  vi:
    name: Đường trước Nhà Xanh
    description: Con đường dài chừng tám trăm mét này chạy giữa cung điện của các vua và phủ của các tổng thống. Đường bị đóng sau khi biệt kích Triều Tiên đột nhập tới gần năm 1968, và mãi đến năm 1993 người dân mới được đi lại. Hãy bắt đầu từ đài phun nước phượng hoàng ở đầu phía tây và men theo tường Gyeongbokgung dưới bóng cây. Giữa đường, cổng bắc Sinmumun của cung nhìn thẳng sang mái ngói xanh và núi Bugaksan. Con đường dẫn tiếp tới các phòng tranh ở Samcheong-dong. Việc qua lại đôi khi bị hạn chế vì an ninh.
  th:
    name: ถนนหน้าชองวาแด
    description: ถนนยาวราวแปดร้อยเมตรนี้ทอดอยู่ระหว่างวังของกษัตริย์กับทำเนียบของประธานาธิบดี ถนนถูกปิดหลังหน่วยจู่โจมเกาหลีเหนือบุกมาใกล้ใน ค.ศ. 1968 และประชาชนเพิ่งได้กลับมาเดินใน ค.ศ. 1993 เริ่มจากน้ำพุหงส์ที่ปลายด้านตะวันตก แล้วเลียบกำแพงคยองบกกุงใต้ร่มไม้ ราวครึ่งทางคือชินมูมุน ประตูทิศเหนือของวัง ซึ่งหันตรงไปยังหลังคาสีฟ้าและเขาพูกักซาน ถนนทอดต่อไปถึงย่านหอศิลป์ซัมชองดง บางครั้งอาจจำกัดการผ่านเพื่อรักษาความปลอดภัย
  id:
    name: Jalan Depan Cheong Wa Dae
    description: Sepanjang kira-kira delapan ratus meter, jalan ini membentang di antara istana raja dan kompleks presiden. Jalan ditutup setelah pasukan komando Korea Utara menyusup mendekat pada 1968, dan warga baru boleh melewatinya lagi pada 1993. Mulailah dari air mancur burung feniks di ujung barat, lalu ikuti tembok Gyeongbokgung di bawah pepohonan. Di pertengahan, Sinmumun, gerbang utara istana, tepat menghadap atap biru dan Bugaksan. Jalan berlanjut ke galeri-galeri Samcheong-dong. Akses sesekali dapat dibatasi demi keamanan.
