- id: 1919-gojong-dies
  year: 1919
  calendar: gregorian
  placeIds: [tour-126509, tour-125548]
  source:
    dataset: annals
    reference: wzc_11201021_002
  texts:
    ko:
      title: 고종 승하
      summary: 일본의 강요로 물러났던 고종 황제가 덕수궁 함녕전에서 갑자기 세상을 떠났습니다. 독살되었다는 소문이 전국에 퍼지면서 몇 주 뒤 3·1 운동이 일어나는 계기가 되었습니다.
    en:
      title: Emperor Gojong dies
      summary: Gojong, the emperor whom Japan had forced to abdicate, died suddenly in Hamnyeongjeon Hall at Deoksugung Palace. Rumours that he had been poisoned swept the country and helped to set off the March First Movement a few weeks later.
    ja:
      title: 高宗が死去
      summary: 日本に退位を強いられた皇帝、高宗が徳寿宮の咸寧殿で急死しました。毒殺されたといううわさが全国に広まり、数週間後の三・一運動のきっかけとなりました。
    zh-Hans:
      title: 高宗去世
      summary: 被日本逼迫退位的高宗皇帝在德寿宫咸宁殿猝然去世。他遭人毒杀的传言传遍全国，成为数周后三一运动爆发的契机。
    es:
      title: Muere el emperador Gojong
      summary: Gojong, el emperador al que Japón había obligado a abdicar, murió de repente en el pabellón Hamnyeongjeon del Palacio Deoksugung. Los rumores de envenenamiento recorrieron el país y contribuyeron a desatar, semanas después, el Movimiento del Primero de Marzo.
    pt:
      title: Morre o imperador Gojong
      summary: Gojong, o imperador que o Japão forçara a abdicar, morreu de repente no pavilhão Hamnyeongjeon do Palácio Deoksugung. Boatos de envenenamento correram o país e ajudaram a deflagrar, semanas depois, o Movimento Primeiro de Março.
    vi:
      title: Hoàng đế Gojong băng hà
      summary: Gojong, vị hoàng đế bị Nhật Bản ép thoái vị, đột ngột qua đời tại điện Hamnyeongjeon của Cung điện Deoksugung. Tin đồn ông bị đầu độc lan khắp nước, góp phần làm bùng lên Phong trào 1 tháng 3 vài tuần sau đó.
    th:
      title: จักรพรรดิโคจงสวรรคต
      summary: จักรพรรดิโคจงผู้ถูกญี่ปุ่นบังคับให้สละราชสมบัติ สวรรคตกะทันหันที่ตำหนักฮัมนยองจอนในพระราชวังท็อกซูกุง ข่าวลือว่าพระองค์ถูกวางยาพิษแพร่ไปทั่วประเทศ และมีส่วนจุดชนวนขบวนการ 1 มีนาคมในอีกไม่กี่สัปดาห์ต่อมา
    id:
      title: Kaisar Gojong mangkat
      summary: Gojong, kaisar yang dipaksa Jepang turun takhta, mangkat mendadak di Balai Hamnyeongjeon, Istana Deoksugung. Desas-desus bahwa ia diracun menyebar ke seluruh negeri dan ikut memicu Gerakan Satu Maret beberapa pekan kemudian.
- id: 1968-blue-house-raid
  year: 1968
  calendar: gregorian
  placeIds: [tour-264133]
  source:
    dataset: tourapi
    reference: '127408'
  texts:
    ko:
      title: '1·21 사태'
      summary: 북한 특수부대원 31명이 대통령을 노리고 서울에 침투했다가 청와대를 1킬로미터도 남기지 않은 곳에서 저지되었습니다. 그 뒤 청와대 뒤편 북악산은 40년 가까이 출입이 금지되었습니다.
    en:
      title: The Blue House raid
      summary: Thirty-one North Korean commandos sent to kill the president reached Seoul and were stopped less than a kilometre from Cheong Wa Dae. Bugaksan, the mountain behind the residence, was then closed to the public for nearly forty years.
    ja:
      title: 青瓦台襲撃未遂事件
      summary: 大統領を狙った北朝鮮の特殊部隊員31人がソウルに侵入し、青瓦台まで1キロ足らずの地点で阻止されました。その後、背後の北岳山は40年近く立ち入りが禁じられました。
    zh-Hans:
      title: 青瓦台袭击未遂事件
      summary: 三十一名朝鲜特种兵为刺杀总统潜入首尔，在距青瓦台不足一公里处被拦截。此后，青瓦台背后的北岳山封闭了近四十年。
    es:
      title: El asalto a la Casa Azul
      summary: Treinta y un comandos norcoreanos enviados a matar al presidente llegaron a Seúl y fueron detenidos a menos de un kilómetro de Cheong Wa Dae. El monte Bugaksan, a su espalda, quedó cerrado al público casi cuarenta años.
    pt:
      title: O ataque à Casa Azul
      summary: Trinta e um comandos norte-coreanos enviados para matar o presidente chegaram a Seul e foram barrados a menos de um quilômetro de Cheong Wa Dae. O monte Bugaksan, logo atrás, ficou fechado ao público por quase quarenta anos.
    vi:
      title: Vụ đột kích Nhà Xanh
      summary: Ba mươi mốt lính biệt kích Triều Tiên xâm nhập Seoul để ám sát tổng thống và bị chặn lại khi còn cách Nhà Xanh chưa đầy một cây số. Núi Bugaksan phía sau dinh từ đó bị cấm lui tới gần bốn mươi năm.
    th:
      title: เหตุบุกทำเนียบชองวาแด
      summary: หน่วยรบพิเศษเกาหลีเหนือ 31 นายลอบเข้าโซลเพื่อสังหารประธานาธิบดี และถูกสกัดห่างจากชองวาแดไม่ถึงหนึ่งกิโลเมตร หลังจากนั้นเขาพูกักซันด้านหลังทำเนียบถูกปิดไม่ให้ประชาชนเข้าเกือบสี่สิบปี
    id:
      title: Serangan ke Gedung Biru
      summary: Tiga puluh satu prajurit komando Korea Utara menyusup ke Seoul untuk membunuh presiden dan dihentikan kurang dari satu kilometer dari Cheong Wa Dae. Gunung Bugaksan di belakangnya lalu ditutup untuk umum hampir empat puluh tahun.
